import { Banner } from './Banner';
import { Button } from './Button';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useSubmit } from './useSubmit';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet closes when this is done, and stays with the reason if it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onClose,
}: Props) {
  const { submit, busy, error } = useSubmit(async () => {
    await onConfirm();
    onClose();
  });
  const buttons = (
    <Row>
      <Button large grow kind="outline" label={cancelLabel} onPress={onClose} />
      <Button
        large
        grow
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={submit}
      />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text>{message}</Text>
      {error ? <Banner tone="danger" text={error} /> : null}
    </Sheet>
  );
}

import type { Transfer } from '@state/exchange/transfers';
import { Button } from '@ui/Button';
import { ProgressBar } from '@ui/ProgressBar';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

export function TransferSheet({ title, fraction, cancel }: Transfer) {
  return (
    <Sheet
      sticky
      title={title}
      onClose={cancel}
      footer={<Button large kind="outline" label="Cancel" onPress={cancel} />}
    >
      <ProgressBar label={title} fraction={fraction} />
      <Text kind="small" tone="muted">
        {Math.round(fraction * 100)}% · If you cancel, nothing is changed.
      </Text>
    </Sheet>
  );
}

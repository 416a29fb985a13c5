import type { Draft } from '@core/model/draft';
import { formatCount } from '@core/units/number';
import { ConfirmSheet } from '@ui/ConfirmSheet';

interface Props {
  draft: Draft;
  onDiscard: () => Promise<void>;
  onClose: () => void;
}

export function DiscardSheet({ draft: { isNew, addedPhotos }, onDiscard, onClose }: Props) {
  const photos = addedPhotos.length ? `, with ${formatCount(addedPhotos.length, 'new photo')}` : '';
  return (
    <ConfirmSheet
      danger
      title={isNew ? 'Discard this placemark?' : 'Discard your changes?'}
      message={`What you entered will be lost${photos}.`}
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

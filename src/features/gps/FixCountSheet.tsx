import { AVERAGE_OF } from '@core/position/average';
import { useApp } from '@features/shell/appContext';
import { PromptSheet } from '@ui/PromptSheet';

export function FixCountSheet({ onClose }: { onClose: () => void }) {
  const { gpsSettings } = useApp();
  return (
    <PromptSheet
      title="Position averaging"
      field={{
        label: 'Fixes to average',
        hint: `From ${AVERAGE_OF.least} to ${AVERAGE_OF.most}. A phone gives about one a second.`,
        inputMode: 'numeric',
      }}
      initial={String(gpsSettings.getState().averageOf)}
      onConfirm={(text) => gpsSettings.setAverageOf(Number(text))}
      onClose={onClose}
    />
  );
}

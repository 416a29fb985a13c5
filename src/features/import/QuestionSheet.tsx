import { CrsPicker } from '@features/crs/CrsPicker';
import type { Question } from '@state/maps/questions';
import { PromptSheet } from '@ui/PromptSheet';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

export function QuestionSheet({ mapName, refusal, answer }: Question) {
  const decline = () => answer(null);
  return refusal.outcome === 'needs-crs' ? (
    <Sheet sticky scroll={false} title={mapName} onClose={decline}>
      <Text kind="small">{refusal.message}</Text>
      <CrsPicker extent={refusal.extent} onChoose={answer} />
    </Sheet>
  ) : (
    <PromptSheet
      title={mapName}
      message={refusal.message}
      field={{ label: 'Password', secureTextEntry: true, autoCapitalize: 'none' }}
      confirmLabel="Open"
      onConfirm={answer}
      onClose={decline}
    />
  );
}

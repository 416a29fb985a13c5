import type { Question } from '@state/maps/tiling';
import { PromptSheet } from '@ui/PromptSheet';

export function QuestionSheet({ mapName, refusal, answer }: Question) {
  const field =
    refusal.outcome === 'password'
      ? { label: 'Password', secureTextEntry: true }
      : { label: 'EPSG code' };
  return (
    <PromptSheet
      title={mapName}
      message={refusal.message}
      field={{ ...field, autoCapitalize: 'none' }}
      confirmLabel="Open"
      onConfirm={answer}
      onClose={() => answer(null)}
    />
  );
}

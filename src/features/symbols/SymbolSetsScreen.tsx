import { useState } from 'react';
import { useStore } from 'zustand';

import { useProTool } from '@features/plans/useProTool';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { PromptSheet } from '@ui/PromptSheet';
import { Screen } from '@ui/Screen';

import { SymbolSetCard } from './SymbolSetCard';

export function SymbolSetsScreen() {
  const { symbolSets } = useApp();
  const sets = useStore(symbolSets, (state) => state.sets);
  const { locked, guard } = useProTool('customSymbols');
  const [naming, setNaming] = useState(false);
  const footer = (
    <Button
      large
      icon={locked ? 'lock-outline' : 'plus'}
      label="New symbol set"
      onPress={guard(() => setNaming(true))}
    />
  );
  return (
    <Screen title="Symbol sets" footer={footer}>
      {sets.map((set) => (
        <SymbolSetCard key={set.id} set={set} />
      ))}
      {sets.length === 0 && (
        <EmptyState
          icon="shape-plus-outline"
          text="No symbol sets yet."
          detail="Make a set, then add your own pictures to it. PNGs with a clear background look best."
        />
      )}
      {naming && (
        <PromptSheet
          title="New symbol set"
          field={{ label: 'Name' }}
          confirmLabel="Create"
          onConfirm={symbolSets.create}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}

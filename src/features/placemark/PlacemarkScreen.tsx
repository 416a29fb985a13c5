import { Stack } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useLivePosition } from '@features/gps/useLivePosition';
import { useFeature } from '@features/layers/useFeatures';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { EmptyState } from '@ui/EmptyState';
import { goBack } from '@ui/goBack';
import { Screen } from '@ui/Screen';

import { DraftForm } from './DraftForm';

const NO_SWIPE_BACK = { gestureEnabled: false };

export function PlacemarkScreen() {
  const { drafts, notices } = useApp();
  const { draft: open, restored } = useStore(drafts);
  // A draft that has just ended stays on screen while the screen slides away.
  const [last, setLast] = useState(open);
  if (open && open !== last) setLast(open);
  const draft = open ?? last;
  const saved = useFeature(draft?.isNew ? null : draft?.id);
  useLivePosition({ ask: false });
  useEffect(() => void notices.attempt(drafts.resume), [drafts, notices]);

  if (draft && (draft.isNew || saved)) {
    return (
      <>
        <Stack.Screen options={NO_SWIPE_BACK} />
        <DraftForm key={draft.id} draft={draft} saved={saved} onDone={goBack} />
      </>
    );
  }
  return (
    <Screen kind="form" title="Placemark">
      {restored ? (
        <EmptyState icon="busy" text="Opening your draft" />
      ) : (
        <EmptyState
          icon="map-marker-off-outline"
          text={open ? 'What you were editing has been deleted.' : 'No placemark is open.'}
        >
          {open && (
            <Button
              label="Discard the changes"
              onPress={() => notices.attempt(() => drafts.discard().then(goBack))}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

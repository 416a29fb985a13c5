import { useState } from 'react';
import { useStore } from 'zustand';

import { formatMoment } from '@core/text/dates';
import { useApp } from '@features/shell/appContext';
import { ConfirmSheet } from '@ui/ConfirmSheet';

import { openEditor } from './useStartPlacemark';

/** At launch, offers the draft that was open when the app last closed. */
export function DraftPrompt() {
  const draft = useStore(useApp().drafts, (state) => (state.restored ? state.draft : null));
  const [answered, setAnswered] = useState(false);
  if (!draft || answered) return null;
  const what = draft.isNew
    ? `the placemark that you began on ${formatMoment(draft.createdAt)}`
    : `your changes to ${draft.name || 'a feature'}`;
  return (
    <ConfirmSheet
      title="Finish your placemark?"
      message={`Backsight closed before you saved ${what}. What you had entered is still here.`}
      cancelLabel="Later"
      confirmLabel="Continue"
      onConfirm={openEditor}
      onClose={() => setAnswered(true)}
    />
  );
}

import { router } from 'expo-router';

import { useApp } from '@features/shell/appContext';
import type { Spot } from '@state/fieldData/drafts';

export const openEditor = () => router.navigate('/placemark');

/** Opens the editor on the draft that `begin` starts, or on the unfinished one that is in its way. */
export function useOpenDraft(): (begin: () => boolean) => void {
  const { notices } = useApp();
  return (begin) =>
    void notices.attempt(() => {
      if (!begin()) notices.show('Save or discard this one first.');
      openEditor();
    });
}

/** With no spot, the placemark is where the map's coordinate bar says at that moment. */
export function useStartPlacemark(): (spot?: Spot) => void {
  const { drafts } = useApp();
  const openDraft = useOpenDraft();
  return (spot) => openDraft(() => drafts.start(spot));
}

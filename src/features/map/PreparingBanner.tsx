import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';

import { useOpenMap } from './useOpenMap';

export function PreparingBanner() {
  const { map } = useOpenMap();
  const progress = useStore(useApp().library, (state) => map && state.progress[map.id]);
  if (!progress) return null;
  const doing = progress.preview ? 'Preview. Adding full detail' : 'Preparing';
  return (
    <Banner
      floating
      tone="dark"
      icon="progress-clock"
      text={`${doing}, ${Math.round(progress.fraction * 100)}%`}
    />
  );
}

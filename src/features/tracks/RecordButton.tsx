import { useStore } from 'zustand';

import { useApp } from '@features/shell/appContext';
import { BarButton } from '@ui/BarButton';

const LOOKS = {
  done: { icon: 'record-circle-outline', label: 'Record' },
  recording: { icon: 'record-circle', label: 'Recording', tone: 'danger' },
  paused: { icon: 'pause-circle', label: 'Paused', tone: 'accent' },
} as const;

export function RecordButton() {
  const { recorder, mapView } = useApp();
  const state = useStore(recorder, ({ track }) => track?.state ?? 'done');
  return <BarButton {...LOOKS[state]} onPress={() => mapView.setTool('record')} />;
}

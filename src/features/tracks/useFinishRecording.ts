import { router } from 'expo-router';

import { useApp } from '@features/shell/appContext';

/** Stops and saves the recording, and opens its page. */
export function useFinishRecording(): () => void {
  const { recorder, mapView, notices, platform } = useApp();
  return () =>
    void notices.attempt(async () => {
      const track = await recorder.finish();
      platform.device.buzz();
      mapView.setTool(null);
      if (track) router.push(`/track/${track.id}`);
      else notices.show('There was no usable position, so no track was saved.');
    });
}

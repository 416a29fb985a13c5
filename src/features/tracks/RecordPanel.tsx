import { useStore } from 'zustand';

import type { Track } from '@core/model/track';
import { isRecordable } from '@core/tracks/segmentFilter';
import { useStartPlacemark } from '@features/placemark/useStartPlacemark';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Icon } from '@ui/Icon';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';
import { Text } from '@ui/Text';
import { space } from '@ui/tokens';

import { HoldToStop } from './HoldToStop';
import { TrackFigures } from './TrackFigures';
import { useFinishRecording } from './useFinishRecording';
import { useWayBack } from './useWayBack';

function Trouble() {
  const { position, recorder } = useApp();
  const unsaved = useStore(recorder, (state) => state.unsaved);
  const usable = useStore(
    position,
    ({ fix, stale }) => fix !== null && !stale && isRecordable(fix),
  );
  if (unsaved)
    return (
      <Banner
        tone="danger"
        text="New points cannot be saved. Free some space, and keep Backsight open."
      />
    );
  return usable ? null : (
    <Banner icon="satellite-variant" text="Waiting for a position good enough to record." />
  );
}

function Recording({ track, onHide }: { track: Track; onHide: () => void }) {
  const { recorder, notices } = useApp();
  const startPlacemark = useStartPlacemark();
  const finish = useFinishRecording();
  const retrace = useWayBack();
  const running = track.state === 'recording';
  const tone = running ? 'danger' : 'muted';

  return (
    <>
      <Row gap="xs" style={{ marginRight: -space.md }}>
        <Icon name={running ? 'record' : 'pause'} size={18} tone={tone} />
        <Text role="heading" kind="strong" tone={tone} style={{ flex: 1 }}>
          {running ? 'Recording' : 'Paused'}
        </Text>
        {track.distanceM > 0 && <Button kind="text" label="Way back" onPress={retrace} />}
        <IconButton icon="chevron-down" label="Hide" onPress={onHide} />
      </Row>
      <TrackFigures track={track} />
      {running && <Trouble />}
      <Row style={{ flexWrap: 'wrap', paddingTop: space.xs }}>
        <Button
          large
          grow
          kind={running ? 'dark' : 'primary'}
          icon={running ? 'pause' : 'play'}
          label={running ? 'Pause' : 'Resume'}
          onPress={() => notices.attempt(running ? recorder.pause : recorder.resume)}
        />
        <IconButton
          large
          kind="outline"
          icon="map-marker-plus-outline"
          label="Placemark"
          onPress={startPlacemark}
        />
        <HoldToStop onStop={finish} />
      </Row>
    </>
  );
}

export function RecordPanel() {
  const { recorder, backgroundConsent, position, mapView, notices } = useApp();
  const track = useStore(recorder, (state) => state.track);
  const close = () => mapView.setTool(null);
  if (track) return <Recording track={track} onHide={close} />;

  async function start(): Promise<void> {
    if (!(await backgroundConsent.obtain())) return;
    // With no leave to use the phone's location, only a receiver can give a track.
    if (position.getState().access !== 'granted') position.requireFix();
    await recorder.start();
  }

  return (
    <>
      <SheetHeader title="Record a track" onClose={close} />
      <Text tone="muted">It goes on with the screen off, and needs no signal but GPS.</Text>
      <Button
        large
        icon="record-circle-outline"
        label="Start"
        onPress={() => notices.attempt(start)}
      />
    </>
  );
}

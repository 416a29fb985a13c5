import dayjs from 'dayjs';
import { useStore } from 'zustand';

import { useGoToMap } from '@features/map/useGoToMap';
import { useApp } from '@features/shell/appContext';
import { Button } from '@ui/Button';
import { Row } from '@ui/Row';
import { Sheet } from '@ui/Sheet';
import { Text } from '@ui/Text';

import { TrackFigures } from './TrackFigures';
import { useFinishRecording } from './useFinishRecording';

export function InterruptedSheet() {
  const { recorder, notices } = useApp();
  const track = useStore(recorder, (state) => (state.interrupted ? state.track : null));
  const finish = useFinishRecording();
  const goToMap = useGoToMap();
  if (!track) return null;

  async function resume(): Promise<void> {
    await recorder.resume();
    goToMap({ tool: 'record' });
  }

  return (
    <Sheet
      sticky
      title="Recording was interrupted"
      onClose={() => notices.attempt(recorder.pause)}
      footer={
        <Row>
          <Button large grow kind="outline" label="Finish and save" onPress={finish} />
          <Button large grow label="Resume" onPress={() => notices.attempt(resume)} />
        </Row>
      }
    >
      <Text>
        Backsight was closed while it was recording. Your track is safe up to{' '}
        {dayjs(track.updatedAt).format('HH:mm [on] D MMMM')}.
      </Text>
      <TrackFigures track={track} />
    </Sheet>
  );
}

import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { formatDistance } from '@core/units/distance';
import { useGoToMap } from '@features/map/useGoToMap';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';
import { useColours } from '@ui/theme';
import { column, space, touch } from '@ui/tokens';
import { Touch } from '@ui/Touch';

/** Over the tabs: says that a track is being recorded, and leads back to it. */
export function RecordingBar() {
  const track = useStore(useApp().recorder, (state) => state.track);
  const { tint } = useColours();
  const units = useUnits();
  const goToMap = useGoToMap();
  if (!track) return null;
  const running = track.state === 'recording';
  return (
    <Touch onPress={() => goToMap({ tool: 'record' })} style={{ backgroundColor: tint }}>
      <Row style={styles.bar}>
        <Icon name={running ? 'record-circle' : 'pause-circle'} tone="onTint" />
        <Text kind="strong" tone="onTint" style={styles.text}>
          {running ? 'Recording' : 'Recording paused'} · {formatDistance(track.distanceM, units)}
        </Text>
        <Icon name="chevron-right" tone="onTint" />
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, minHeight: touch.least, paddingHorizontal: space.lg },
  text: { flex: 1 },
});

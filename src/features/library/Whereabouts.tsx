import { useStore } from 'zustand';

import { distanceToMapM } from '@core/library/arrange';
import { frameAt } from '@core/library/coverage';
import type { MapDoc } from '@core/model/mapDoc';
import { formatDistance } from '@core/units/distance';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { Row } from '@ui/Row';
import { Text } from '@ui/Text';

/** Whether the user stands on a map, or how far off it lies. */
export function Whereabouts({ map }: { map: MapDoc }) {
  const { position } = useApp();
  const here = useStore(position, ({ fix, stale }) => (stale ? undefined : fix?.at));
  const units = useUnits();
  if (!here || !map.frames.length) return null;
  if (frameAt(map, here) === undefined) {
    const awayM = distanceToMapM(map, here);
    return (
      <Text kind="small" tone="muted">
        {awayM >= 1 ? `${formatDistance(awayM, units)} away` : 'Just off its edge'}
      </Text>
    );
  }
  return (
    <Row gap="xs">
      <Icon name="crosshairs-gps" size={15} tone="good" />
      <Text kind="smallStrong" tone="good">
        You are on this map
      </Text>
    </Row>
  );
}

import { useStore } from 'zustand';

import { geometryTypeOf } from '@core/features/geometry';
import { isWatched } from '@core/geofences/rules';
import type { Geofence } from '@core/model/geofence';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Text } from '@ui/Text';
import { Thumb } from '@ui/Thumb';
import { Toggle } from '@ui/Toggle';

import { shapeName, TRIGGER_NAMES } from './labels';

const ICONS = {
  point: 'radius-outline',
  line: 'vector-polyline',
  polygon: 'vector-polygon',
} as const;

function statusOf({ active, lastState }: Geofence, watched: boolean): string {
  if (!watched) return active ? 'Not watched until you open its map' : 'Switched off';
  return lastState === 'unknown' ? 'Watching' : `Watching · you are ${lastState}`;
}

export function FenceRow({ fence, onMenu }: { fence: Geofence; onMenu: (id: string) => void }) {
  const { geofences, library, backgroundConsent, notices } = useApp();
  const { id, name, scope, mapId, trigger, geometry } = fence;
  const watched = useStore(geofences, ({ lastMapId }) => isWatched(fence, lastMapId));
  const mapName = useStore(library, ({ maps }) => maps[mapId ?? '']?.name ?? 'No map');
  const units = useUnits();

  async function turn(active: boolean): Promise<void> {
    if (!active || (await backgroundConsent.obtain())) await geofences.update(id, { active });
  }

  return (
    <ListRow
      title={name}
      detail={[
        shapeName(fence, units),
        TRIGGER_NAMES[trigger],
        scope === 'global' ? 'Global' : mapName,
      ].join(' · ')}
      leading={
        <Thumb>
          <Icon name={ICONS[geometryTypeOf(geometry)]} />
        </Thumb>
      }
      controls={
        <Toggle
          label={name}
          value={fence.active}
          onChange={(active) => notices.attempt(() => turn(active))}
        />
      }
      onPress={() => onMenu(id)}
    >
      <Text kind="smallStrong" tone={watched ? 'good' : 'muted'}>
        {statusOf(fence, watched)}
      </Text>
    </ListRow>
  );
}

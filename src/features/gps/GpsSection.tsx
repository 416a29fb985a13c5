import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { INTERNAL_GPS } from '@core/position/fix';
import { LENGTH_UNITS } from '@core/units/distance';
import { formatCount, requireNumber } from '@core/units/number';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { ListRow } from '@ui/ListRow';
import { PromptSheet } from '@ui/PromptSheet';
import { Section } from '@ui/Section';

import { FixCountSheet } from './FixCountSheet';

export function GpsSection() {
  const { gpsSettings, receiver } = useApp();
  const { antennaHeightM, averageOf, receiver: paired } = useStore(gpsSettings);
  const live = useStore(receiver, (state) => state.live);
  const averaging = useProTool('averaging');
  const unit = LENGTH_UNITS[useUnits()].short;
  const antennaHeight = String(Number((antennaHeightM / unit.size).toFixed(3)));
  const [asking, setAsking] = useState<'antenna' | 'count' | null>(null);
  const close = () => setAsking(null);

  return (
    <Section title="Position">
      <ListRow
        title="GPS source"
        detail={live ? paired?.name : INTERNAL_GPS}
        onPress={() => router.push('/gps')}
      />
      <ListRow
        title="Antenna height"
        detail={`${antennaHeight} ${unit.name}`}
        onPress={() => setAsking('antenna')}
      />
      <ListRow
        title="Position averaging"
        detail={formatCount(averageOf, 'fix', 'fixes')}
        trailing={averaging.locked ? <ProBadge /> : undefined}
        onPress={averaging.guard(() => setAsking('count'))}
      />
      {asking === 'count' && <FixCountSheet onClose={close} />}
      {asking === 'antenna' && (
        <PromptSheet
          title="Antenna height"
          message="How high you hold the phone or receiver. It is taken off every height, so that heights are of the ground."
          field={{ label: `Height (${unit.name})`, inputMode: 'decimal' }}
          initial={antennaHeight}
          onConfirm={(text) => gpsSettings.setAntennaHeight(requireNumber(text) * unit.size)}
          onClose={close}
        />
      )}
    </Section>
  );
}

import { useState } from 'react';
import { useStore } from 'zustand';

import { INTERNAL_GPS } from '@core/position/fix';
import { formatHeight } from '@core/units/distance';
import { useFormatCoordinate } from '@features/coordinates/useFormatCoordinate';
import { ProBadge } from '@features/plans/ProBadge';
import { useProTool } from '@features/plans/useProTool';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { ListRow } from '@ui/ListRow';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';

import { accuracyOf, fixStatus } from './labels';
import { LocationBanner } from './LocationBanner';
import { PairSheet } from './PairSheet';
import { ReceiverCard } from './ReceiverCard';
import { useLivePosition } from './useLivePosition';

function SourceCard() {
  const { position } = useApp();
  const fix = useStore(position, (state) => (state.stale ? null : state.fix));
  const status = useStore(position, fixStatus);
  const format = useFormatCoordinate();
  const units = useUnits();
  const height =
    fix && fix.heightM !== null && `${formatHeight(fix.heightM, units)} above sea level`;
  return (
    <Card role="group" aria-label="Source in use">
      <Text kind="label" tone="muted">
        In use
      </Text>
      <Text kind="heading">{fix?.source ?? INTERNAL_GPS}</Text>
      {fix && <Text kind="strong">{format(fix.at)}</Text>}
      <Text kind="small" tone="muted">
        {fix ? [accuracyOf(fix), height].filter(Boolean).join(' · ') : status}
      </Text>
    </Card>
  );
}

export function GpsScreen() {
  const paired = useStore(useApp().gpsSettings, ({ receiver }) => receiver?.name);
  const { locked, guard } = useProTool('externalReceiver');
  const [pairing, setPairing] = useState(false);
  useLivePosition();

  return (
    <Screen title="GPS source">
      <LocationBanner floating={false} />
      <SourceCard />
      <Section spaced title="External receiver">
        {paired !== undefined && <ReceiverCard name={paired} />}
        <ListRow
          title={paired === undefined ? 'Pair a receiver' : 'Pair another receiver'}
          detail="Any that sends NMEA over Bluetooth LE"
          leading={<Icon name="bluetooth" />}
          trailing={locked ? <ProBadge /> : undefined}
          onPress={guard(() => setPairing(true))}
        />
        <Text kind="small" tone="muted">
          A receiver is used whenever it has a fix. After 5 seconds without one, the phone’s own GPS
          takes over until it is back.
        </Text>
        <Text kind="small" tone="muted">
          A receiver with only Bluetooth Classic works through the phone’s system location: connect
          it with its maker’s app, and it shows here as the internal GPS.
        </Text>
      </Section>
      {pairing && <PairSheet onClose={() => setPairing(false)} />}
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import type { Track } from '@core/model/track';
import { formatMoment } from '@core/text/dates';
import { formatHeight } from '@core/units/distance';
import { formatSpeed } from '@core/units/speed';
import { ExportSheet } from '@features/exchange/ExportSheet';
import { useUnits } from '@features/settings/useUnits';
import { Button } from '@ui/Button';
import { Details } from '@ui/Details';
import { EmptyState } from '@ui/EmptyState';
import { goBack } from '@ui/goBack';
import { IconButton } from '@ui/IconButton';
import { Row } from '@ui/Row';
import { Screen } from '@ui/Screen';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';

import { ProfileChart } from './ProfileChart';
import { TrackFigures } from './TrackFigures';
import { TrackMenu } from './TrackMenu';
import { TrackPicture } from './TrackPicture';
import { useTrackActions } from './useTrackActions';
import { useTracks, useTrackShapes } from './useTracks';

function TrackPage({ track }: { track: Track }) {
  const [shape] = useTrackShapes(useMemo(() => [track], [track]));
  const { show, follow } = useTrackActions();
  const units = useUnits();
  const [sheet, setSheet] = useState<'menu' | 'export' | null>(null);
  const { id, name, note, attributes, bbox, distanceM, durationS, startedAt } = track;
  const profile = shape?.profile;
  const close = () => setSheet(null);

  return (
    <Screen
      title={name}
      actions={
        <>
          <IconButton icon="export-variant" label="Export" onPress={() => setSheet('export')} />
          <IconButton icon="dots-vertical" label="Options" onPress={() => setSheet('menu')} />
        </>
      }
      footer={
        <Row>
          <Button large grow kind="outline" label="Show on map" onPress={() => show(track)} />
          <Button
            large
            grow
            icon="navigation-variant-outline"
            label="Follow"
            onPress={() => follow(track)}
          />
        </Row>
      }
    >
      {bbox && <TrackPicture bbox={bbox} lines={shape?.lines} />}
      <TrackFigures track={track} />
      {note ? <Text selectable>{note}</Text> : null}
      {profile && (
        <Section spaced title="Elevation">
          <ProfileChart profile={profile} distanceM={distanceM} />
        </Section>
      )}
      <Details
        rows={[
          ['Climb', profile && formatHeight(profile.climbM, units)],
          ['Descent', profile && formatHeight(profile.descentM, units)],
          ['Average speed', durationS > 0 ? formatSpeed(distanceM / durationS, units) : null],
          ['Started', startedAt === null ? null : formatMoment(startedAt)],
          ...Object.entries(attributes).map(([key, value]) => [key, String(value)] as const),
        ]}
      />
      {sheet === 'menu' && <TrackMenu onPage id={id} onDeleted={goBack} onClose={close} />}
      {sheet === 'export' && (
        <ExportSheet subject={{ kind: 'track', trackId: id }} onClose={close} />
      )}
    </Screen>
  );
}

export function TrackScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { loaded, byId } = useTracks();
  const track = byId[id];
  if (track) return <TrackPage track={track} />;
  return (
    <Screen title="Track">
      <EmptyState
        icon={loaded ? 'map-marker-path' : 'busy'}
        text={loaded ? 'This track is no longer on the phone.' : 'Reading the track…'}
      />
    </Screen>
  );
}

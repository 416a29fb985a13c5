import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { speedMpsOf } from '@core/measure/speeds';
import { guideLayers, guideSource } from '@core/scene/trackOverlay';
import { lengthParts, formatDistance } from '@core/units/distance';
import { durationParts, formatDuration } from '@core/units/duration';
import { UNKNOWN } from '@core/units/quantity';
import { MapOverlay } from '@features/map/mapStage';
import { PacePicker } from '@features/measure/PacePicker';
import { useUnits } from '@features/settings/useUnits';
import { useApp } from '@features/shell/appContext';
import { Banner } from '@ui/Banner';
import { Button } from '@ui/Button';
import { Figures } from '@ui/Figures';
import { Row } from '@ui/Row';
import { SheetHeader } from '@ui/SheetHeader';
import { mapInk } from '@ui/tokens';

import { RaisedLines } from './TracksOnMap';

const GUIDE_LAYERS = guideLayers(mapInk);
const ARRIVED_M = 10;

function useWayLeft() {
  const { following, settings } = useApp();
  const { name, route, progress } = useStore(following);
  const speedMps = useStore(settings, speedMpsOf);
  if (!route) return null;
  const { remainingM, offM, astray } = progress ?? {
    remainingM: route.lengthM,
    offM: null,
    astray: true,
  };
  const arrived = !astray && remainingM < ARRIVED_M;
  return { name, remainingM, offM, astray, arrived, seconds: remainingM / speedMps };
}

export function FollowedLine() {
  const { following, position, mapView } = useApp();
  const { route, progress } = useStore(following);
  const here = useStore(position, ({ fix }) => route && fix?.at);
  const lines = useMemo(() => route && [route.line], [route]);
  const guide = useMemo(() => {
    const end = route?.line.at(-1);
    return end && guideSource(end, here && progress ? [here, progress.nearest] : null);
  }, [route, here, progress]);

  // The whole line shows until the user is on it, and from then on the map goes with them.
  const onScreen = useStore(mapView, ({ viewport }) => viewport !== null);
  const joined = progress?.astray === false;
  useEffect(() => {
    if (
      onScreen &&
      joined &&
      mapView.getState().tool === 'follow' &&
      mapView.getState().follow === 'off'
    )
      mapView.locate();
  }, [mapView, onScreen, joined, route]);

  if (!lines || !guide) return null;
  return (
    <>
      <RaisedLines id="followed" lines={lines} colour={mapInk.position} />
      <MapOverlay id="follow-guide" source={guide} layers={GUIDE_LAYERS} />
    </>
  );
}

/** Keeps the figures in view while the toolbar or another panel has the panel's place. */
export function FollowBanner() {
  const { mapView } = useApp();
  const inPanel = useStore(mapView, ({ tool }) => tool === 'follow');
  const units = useUnits();
  const way = useWayLeft();
  if (!way || inPanel) return null;
  const { remainingM, seconds, offM, astray, arrived } = way;
  const off = offM && astray ? ` · ${formatDistance(offM, units)} off the line` : '';
  const left = `${formatDistance(remainingM, units)} left · ${formatDuration(seconds)}${off}`;
  return (
    <Banner
      floating
      tone="dark"
      icon={arrived ? 'flag-checkered' : 'navigation-variant-outline'}
      text={arrived ? 'You have reached the end.' : left}
      action={{ label: 'Show', onPress: () => mapView.setTool('follow') }}
    />
  );
}

export function FollowPanel() {
  const { following, recorder, mapView } = useApp();
  const units = useUnits();
  const way = useWayLeft();
  if (!way) return null;
  const { name, remainingM, seconds, offM, arrived } = way;
  const close = () => mapView.setTool(null);
  const stop = () => {
    mapView.setTool(recorder.getState().track ? 'record' : null);
    following.stop();
  };
  return (
    <>
      <SheetHeader title={name} onClose={close} />
      <Figures
        figures={[
          { label: 'Remaining', ...lengthParts(remainingM, units) },
          { label: 'Time left', ...durationParts(seconds) },
          {
            label: 'Off the line',
            ...(offM === null ? UNKNOWN : lengthParts(offM, units)),
          },
        ]}
      />
      {arrived ? <Banner icon="flag-checkered" text="You have reached the end." /> : <PacePicker />}
      <Row>
        <Button
          large
          grow
          kind="outline"
          icon="swap-horizontal"
          label="Reverse"
          onPress={following.reverse}
        />
        <Button large grow kind="dark" label="Stop following" onPress={stop} />
      </Row>
    </>
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';

import beam from '@assets/images/heading-beam.png';
import { positionLook, positionSource } from '@core/scene/positionOverlay';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

import { MapOverlay } from './mapStage';

export function PositionDot() {
  const { fix, stale, headingDeg } = useStore(useApp().position);
  const look = useMemo(() => positionLook(mapInk, { source: beam }, stale), [stale]);
  // By value, so that a phone at rest does not redraw the map.
  const { at: [lon, lat] = [], accuracyM = null } = fix ?? {};
  const source = useMemo(
    () =>
      lon === undefined || lat === undefined
        ? null
        : positionSource({ at: [lon, lat], accuracyM }, headingDeg),
    [lon, lat, accuracyM, headingDeg],
  );
  return source && <MapOverlay {...look} source={source} />;
}

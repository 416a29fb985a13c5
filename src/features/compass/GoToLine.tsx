import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Target } from '@core/model/target';
import { goToLayers, goToSource } from '@core/scene/goToOverlay';
import { MapOverlay } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import { mapInk } from '@ui/tokens';

import { GO_TO_TOOL } from './useGoTo';

const LAYERS = goToLayers(mapInk);

/** The way to the target. The panel opens for the bull's-eye, and closes when the target goes. */
export function GoToLine({ target }: { target: Target }) {
  const { position, stakeout, goTo, mapView } = useApp();
  const here = useStore(position, ({ fix }) => fix?.at);
  const close = useStore(stakeout, ({ approach }) => approach !== null);
  const source = useMemo(() => goToSource(target.at, here), [target, here]);

  useEffect(() => {
    if (close && mapView.getState().tool === null) mapView.setTool(GO_TO_TOOL);
  }, [close, mapView]);
  useEffect(
    () =>
      goTo.subscribe((now) => {
        if (!now.target && mapView.getState().tool === GO_TO_TOOL) mapView.setTool(null);
      }),
    [goTo, mapView],
  );

  return <MapOverlay id="go-to" source={source} layers={LAYERS} />;
}

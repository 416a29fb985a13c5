import { memo, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { indexOf } from '@core/features/nearby';
import { boxesOverlap } from '@core/geo/bbox';
import type { Feature } from '@core/model/feature';
import type { Layer } from '@core/model/layer';
import { visibleBbox } from '@core/scene/camera';
import {
  featureLayers,
  featureSource,
  labelZoom,
  type LayerLook,
} from '@core/scene/featureOverlay';
import { MapOverlay } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import { SymbolImages, usePictureIds } from '@features/symbols/SymbolImages';
import { mapInk } from '@ui/tokens';

import { useContents, useTally } from './useFeatures';
import { useGlyphs } from './useGlyphs';

const NONE: readonly string[] = [];

interface RunProps {
  id: string;
  features: readonly Feature[];
  hiddenIds?: readonly string[];
  look: LayerLook;
  labelKey?: string;
}

const Run = memo(function Run({ id, features, hiddenIds = NONE, look, labelKey }: RunProps) {
  const source = useMemo(() => featureSource(features, labelKey), [features, labelKey]);
  const layers = useMemo(() => featureLayers(id, look, hiddenIds, mapInk), [id, look, hiddenIds]);
  useEffect(() => {
    // Once the features are drawn, so that the first tap need not wait for it.
    const timer = setTimeout(() => indexOf(features), 500);
    return () => clearTimeout(timer);
  }, [features]);
  return features.length ? <MapOverlay id={id} source={source} layers={layers} /> : null;
});

/** A layer is read and drawn from the first time that it comes into view. */
function LayerOverlay({ layer }: { layer: Layer }) {
  const { id, geometryType, symbol, labelled, labelKey } = layer;
  const { shape, color, size } = symbol;
  const tally = useTally(id);
  const inView = useStore(useApp().mapView, ({ resting }) =>
    Boolean(resting && tally?.bbox && boxesOverlap(visibleBbox(resting), tally.bbox)),
  );
  const [seen, setSeen] = useState(inView);
  if (inView && !seen) setSeen(true);

  const contents = useContents(id, seen);
  const pictureIds = usePictureIds();
  const labelsFromZoom = useGlyphs(seen && labelled) && labelled && tally ? labelZoom(tally) : null;
  const look = useMemo(
    () => ({ geometryType, shape, color, size, labelsFromZoom, pictureIds }),
    [geometryType, shape, color, size, labelsFromZoom, pictureIds],
  );
  if (!seen || !contents) return null;
  return [contents.settled, ...contents.recent].map((features, run) => (
    <Run
      key={run}
      id={`layer/${id}/${run}`}
      features={features}
      hiddenIds={run === 0 ? contents.outdated : undefined}
      look={look}
      labelKey={labelKey}
    />
  ));
}

export function LayerOverlays() {
  const layers = useStore(useApp().layers, (state) => state.layers);
  const shown = Object.values(layers).filter(({ visible }) => visible);
  return (
    shown.length > 0 && (
      <>
        <SymbolImages />
        {shown.map((layer) => (
          <LayerOverlay key={layer.id} layer={layer} />
        ))}
      </>
    )
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import cross from '@assets/generated/shape-cross.png';
import diamond from '@assets/generated/shape-diamond.png';
import hexagon from '@assets/generated/shape-hexagon.png';
import plus from '@assets/generated/shape-plus.png';
import square from '@assets/generated/shape-square.png';
import star from '@assets/generated/shape-star.png';
import triangle from '@assets/generated/shape-triangle.png';
import type { Shape } from '@core/features/symbols';
import { featureSource } from '@core/scene/featureOverlay';
import { symbolPath } from '@core/model/symbolSet';
import { MapOverlay } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';

const SHAPE_IMAGES: Record<Exclude<Shape, 'circle'>, number> = {
  cross,
  diamond,
  hexagon,
  plus,
  square,
  star,
  triangle,
};
const NOTHING = { source: featureSource([]), layers: [] };

export const usePictureIds = () =>
  useStore(
    useApp().symbolSets,
    useShallow(({ sets }) => sets.flatMap(({ symbols }) => symbols.map(({ id }) => id))),
  );

/** Holds the images for every layer, because a phone's map drops an image with its overlay. */
export function SymbolImages() {
  const { files } = useApp().platform;
  const pictureIds = usePictureIds();
  const images = useMemo(
    () =>
      Object.fromEntries([
        ...Object.entries(SHAPE_IMAGES).map(([name, source]) => [name, { source, sdf: true }]),
        ...pictureIds.map((id) => [id, { source: { uri: files.uri(symbolPath(id)) } }]),
      ]),
    [files, pictureIds],
  );
  return <MapOverlay id="symbols" {...NOTHING} images={images} />;
}

import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LonLat } from '@core/geo/types';
import { type Handle, handlesOf } from '@core/scene/handles';
import { handleLayers, handleSource, sketchLayers, sketchSource } from '@core/scene/sketchOverlay';
import { MapOverlay, useMapTap } from '@features/map/mapStage';
import { useApp } from '@features/shell/appContext';
import type { Sketch } from '@state/navigation/sketch';
import { Badge } from '@ui/Badge';
import { mapInk, radius, space } from '@ui/tokens';

import { DragHandle } from './DragHandle';

const SKETCH_LAYERS = sketchLayers(mapInk);
const HANDLE_LAYERS = handleLayers(mapInk);

interface Props {
  sketch: Sketch;
  /** A tap on the first vertex closes a line into an area. */
  closable?: boolean;
}

/** Draws a sketch on the map, where a tap adds a vertex and a drag moves one or splits a side. */
export function VertexEditor({ sketch, closable }: Props) {
  const { mapView } = useApp();
  const { vertices, closed, selected } = useStore(sketch);
  const view = useStore(mapView, ({ resting }) => resting);
  const atRest = useStore(mapView, ({ resting, viewport }) => resting === viewport);
  const [dragged, setDragged] = useState<Handle | null>(null);

  const shape = useMemo(() => ({ vertices, closed }), [vertices, closed]);
  const handles = useMemo(() => (view ? handlesOf(shape, view) : []), [shape, view]);
  const outline = useMemo(() => sketchSource(shape), [shape]);
  const marks = useMemo(
    () => handleSource(handles ?? [], selected, dragged),
    [handles, selected, dragged],
  );

  useMapTap('tool', (at) => {
    // A map that follows the user would slide the vertices from under their finger.
    mapView.setState({ follow: 'off' });
    sketch.add(at);
    return true;
  });
  useMapTap('tool', () => true, 'longPress');

  function tap({ kind, index, at }: Handle): void {
    if (kind === 'gap') sketch.insert(index, at);
    else if (closable && !closed && index === 0 && vertices.length >= 3) sketch.setClosed(true);
    else sketch.select(index === selected ? null : index);
  }

  const drop = ({ kind, index }: Handle, at: LonLat) =>
    kind === 'gap' ? sketch.insert(index, at) : sketch.move(index, at);

  return (
    <>
      <MapOverlay id="sketch" source={outline} layers={SKETCH_LAYERS} />
      <MapOverlay id="handles" source={marks} layers={HANDLE_LAYERS} />
      {view &&
        (atRest || dragged) &&
        handles?.map((handle) => (
          <DragHandle
            key={`${handle.kind}-${handle.index}`}
            point={handle.point}
            view={view}
            onTap={() => tap(handle)}
            onDrag={(at) => setDragged(at && { ...handle, at })}
            onDrop={(at) => drop(handle, at)}
          />
        ))}
      {!handles && (
        <View style={styles.hint}>
          <Badge icon="magnify-plus-outline" label="Zoom in to move points" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    right: space.md,
    bottom: radius.card + space.md,
    pointerEvents: 'none',
  },
});

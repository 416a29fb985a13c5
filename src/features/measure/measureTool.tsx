import { useStore } from 'zustand';

import type { MapTool } from '@features/map/mapTool';
import { useApp } from '@features/shell/appContext';
import { BarButton } from '@ui/BarButton';

import { MeasureHint } from './MeasureHint';
import { MEASURE_TOOL as id, MeasurePanel } from './MeasurePanel';
import { VertexEditor } from './VertexEditor';

function useOpenSketch() {
  const { mapView, measure } = useApp();
  return useStore(mapView, ({ tool }) => tool === id) && measure.sketch;
}

function Button() {
  const { mapView } = useApp();
  return <BarButton icon="ruler" label="Measure" onPress={() => mapView.setTool(id)} />;
}

function OnMap() {
  const sketch = useOpenSketch();
  return sketch && <VertexEditor closable sketch={sketch} />;
}

function Banner() {
  const sketch = useOpenSketch();
  return sketch && <MeasureHint sketch={sketch} />;
}

export const measureTool: MapTool = { id, Button, OnMap, Banner, Panel: MeasurePanel };

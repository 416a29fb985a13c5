import { useStore } from 'zustand';

import type { MapTool } from '@features/map/mapTool';
import { useApp } from '@features/shell/appContext';

import { ReshapePanel } from './ReshapePanel';
import { RESHAPE_TOOL } from './useEditShape';
import { VertexEditor } from './VertexEditor';

function OnMap() {
  const { mapView, reshape } = useApp();
  const open = useStore(mapView, ({ tool }) => tool === RESHAPE_TOOL);
  return open && <VertexEditor sketch={reshape.sketch} />;
}

export const reshapeTool: MapTool = { id: RESHAPE_TOOL, OnMap, Panel: ReshapePanel };

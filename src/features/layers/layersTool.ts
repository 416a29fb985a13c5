import type { MapTool } from '@features/map/mapTool';

import { LayerOverlays } from './LayerOverlays';
import { LAYERS_TOOL, LayersButton, LayersPanel } from './LayersPanel';

export const layersTool: MapTool = {
  id: LAYERS_TOOL,
  OnMap: LayerOverlays,
  Button: LayersButton,
  Panel: LayersPanel,
};

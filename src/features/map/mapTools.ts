import { compassTool } from '@features/compass/compassTool';
import { geofenceTool } from '@features/geofences/geofenceTool';
import { featureTool } from '@features/layers/featureTool';
import { layersTool } from '@features/layers/layersTool';
import { measureTool } from '@features/measure/measureTool';
import { reshapeTool } from '@features/measure/reshapeTool';
import { onlineTool } from '@features/online/onlineTool';
import { placemarkTool } from '@features/placemark/placemarkTool';
import { spotTool } from '@features/placing/spotTool';
import { searchTool } from '@features/search/searchTool';
import { followTool } from '@features/tracks/followTool';
import { recordTool } from '@features/tracks/recordTool';

import type { MapTool } from './mapTool';

/** Those with a button come first, in the toolbar's order. */
export const MAP_TOOLS: MapTool[] = [
  compassTool,
  measureTool,
  placemarkTool,
  recordTool,
  layersTool,
  featureTool,
  reshapeTool,
  followTool,
  geofenceTool,
  searchTool,
  onlineTool,
  spotTool,
];

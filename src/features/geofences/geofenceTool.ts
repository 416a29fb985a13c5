import type { MapTool } from '@features/map/mapTool';

import { FencePanel } from './FencePanel';
import { FencesOnMap } from './FencesOnMap';

export const geofenceTool: MapTool = {
  id: 'geofence',
  OnMap: FencesOnMap,
  Panel: FencePanel,
};

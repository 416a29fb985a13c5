import type { MapTool } from '@features/map/mapTool';

import { FenceBanners } from './FenceAlerts';
import { FencePanel } from './FencePanel';
import { FencesOnMap } from './FencesOnMap';

export const geofenceTool: MapTool = {
  id: 'geofence',
  OnMap: FencesOnMap,
  Banner: FenceBanners,
  Panel: FencePanel,
};

import type { MapTool } from '@features/map/mapTool';

export const geofenceTool: MapTool = { id: 'geofence' };

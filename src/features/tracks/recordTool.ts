import type { MapTool } from '@features/map/mapTool';

export const recordTool: MapTool = { id: 'record' };

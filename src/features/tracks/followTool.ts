import type { MapTool } from '@features/map/mapTool';

export const followTool: MapTool = { id: 'follow' };

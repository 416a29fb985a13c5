import type { MapTool } from '@features/map/mapTool';

export const searchTool: MapTool = { id: 'search' };

import type { MapTool } from '@features/map/mapTool';

export const compassTool: MapTool = { id: 'compass' };

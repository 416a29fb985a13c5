import type { MapTool } from '@features/map/mapTool';

export const measureTool: MapTool = { id: 'measure' };

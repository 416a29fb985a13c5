import type { MapTool } from '@features/map/mapTool';

export const layersTool: MapTool = { id: 'layers' };

import type { MapTool } from '@features/map/mapTool';

export const featureTool: MapTool = { id: 'feature' };

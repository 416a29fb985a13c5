import type { MapTool } from '@features/map/mapTool';

export const onlineTool: MapTool = { id: 'online' };

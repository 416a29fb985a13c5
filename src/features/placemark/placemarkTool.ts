import type { MapTool } from '@features/map/mapTool';

export const placemarkTool: MapTool = { id: 'placemark' };

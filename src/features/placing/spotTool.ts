import type { MapTool } from '@features/map/mapTool';

import { SpotPanel } from './SpotPanel';

/** Finds the position of a picture's control point on a map that is already placed. */
export const spotTool: MapTool = { id: 'control-point', Panel: SpotPanel };

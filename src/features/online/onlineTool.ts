import type { MapTool } from '@features/map/mapTool';

import { OnlineBanner } from './OnlineBanner';
import { OnlineTiles } from './OnlineTiles';

export const onlineTool: MapTool = { id: 'online', OnMap: OnlineTiles, Banner: OnlineBanner };

import type { MapTool } from '@features/map/mapTool';

import { FoundMarker } from './FoundMarker';
import { FoundPanel } from './FoundPanel';
import { SEARCH_TOOL } from './useResultGroups';

export const searchTool: MapTool = { id: SEARCH_TOOL, OnMap: FoundMarker, Panel: FoundPanel };

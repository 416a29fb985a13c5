import type { MapTool } from '@features/map/mapTool';

import { RecordButton } from './RecordButton';
import { RecordPanel } from './RecordPanel';
import { TracksOnMap } from './TracksOnMap';

export const recordTool: MapTool = {
  id: 'record',
  OnMap: TracksOnMap,
  Button: RecordButton,
  Panel: RecordPanel,
};

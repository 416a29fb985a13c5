import type { MapTool } from '@features/map/mapTool';

import { FollowBanner, FollowedLine, FollowPanel } from './Following';

export const followTool: MapTool = {
  id: 'follow',
  OnMap: FollowedLine,
  Banner: FollowBanner,
  Panel: FollowPanel,
};

import { NEATLINE } from './collar';
import { mains, parcels, road, trails } from './culture';
import type { Layer } from './layer';
import { contourLines, relief, sea, water, woods } from './nature';
import { INK, type Colour } from './pen';

const ground =
  (fill: Colour): Layer =>
  ({ pen }) =>
    pen.draw([NEATLINE], { fill });

const LAND_USES = [0xeea9a0, 0xf6e39a, 0xf3cd8c, 0xcfe3a0, 0x97c58c, 0x6ba87e, 0xcfc4b4];

/** Each theme's layers, lowest first. */
export const THEMES = {
  topographic: {
    kind: 'Topographic map, with contours every 20 metres',
    layers: [
      relief(0xfffdf0, 0xfffaf0),
      woods,
      contourLines(0xa06a3c),
      water,
      road(0xe2553c),
      trails({ stroke: INK, width: 0.8, dash: [3, 1.6] }),
    ],
  },
  trail: {
    kind: 'Trail map',
    layers: [
      relief(0xb9dfa4, 0xffe2b8),
      contourLines(0x8a8f66),
      water,
      road(0xffffff),
      trails({ stroke: 0xd0312d, width: 2, dash: [5, 2] }),
    ],
  },
  'land-use': {
    kind: 'Land use map',
    layers: [parcels(0xffffff, LAND_USES), water, road(0xffffff)],
  },
  utility: {
    kind: 'Utility plan: water in blue, power in red, gas in yellow',
    layers: [ground(0xeceff1), parcels(0xa9b4ba), water, road(0xffffff), mains],
  },
  nautical: { kind: 'Nautical chart', layers: [ground(0xf5e3ad), contourLines(0xb89b5e), sea] },
  survey: {
    kind: 'Survey plan',
    layers: [contourLines(0xcdbba6), parcels(INK), water, road(0xffffff)],
  },
} satisfies Record<string, { kind: string; layers: Layer[] }>;

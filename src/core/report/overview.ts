import type { Position } from 'geojson';

import { partsOf } from '@core/exchange/parts';
import type { ExportLayer } from '@core/exchange/write/bundle';
import { anchorOf, lonLatOf } from '@core/features/geometry';
import { symbolOf } from '@core/features/symbols';
import type { Units } from '@core/model/settings';
import { metresPerPoint, type ScreenPoint, toScreen, type Viewport } from '@core/scene/camera';
import { scaleRule } from '@core/scene/scaleRule';

export const OVERVIEW_SIZE = { width: 700, height: 730 };

const BADGE_RADIUS = 11;
const SPACING = 2 * BADGE_RADIUS + 1;
const MOST_RINGS = 14;

/** Finds each number the nearest free place beside its feature, so that none hides another. */
function badgePlacer({ width, height }: Viewport) {
  const cells = new Map<number, { at: ScreenPoint; clearance: number }[]>();
  const cellOf = ([x, y]: ScreenPoint) => Math.floor(x / SPACING) + 1000 * Math.floor(y / SPACING);
  const occupy = (at: ScreenPoint, clearance: number) =>
    cells.set(cellOf(at), [...(cells.get(cellOf(at)) ?? []), { at, clearance }]);
  const isFree = ([x, y]: ScreenPoint) =>
    Math.min(x, y, width - x, height - y) > BADGE_RADIUS &&
    [0, -1001, -1000, -999, -1, 1, 999, 1000, 1001].every((step) =>
      (cells.get(cellOf([x, y]) + step) ?? []).every(
        ({ at, clearance }) => Math.hypot(at[0] - x, at[1] - y) >= clearance,
      ),
    );

  function beside([x, y]: ScreenPoint): ScreenPoint {
    for (let ring = 1; ring <= MOST_RINGS; ring++) {
      for (let step = 0; step < 8 * ring; step++) {
        const [angle, reach] = [(Math.PI / 4) * (step / ring - 1), ring * SPACING - 4];
        const spot: ScreenPoint = [x + reach * Math.cos(angle), y + reach * Math.sin(angle)];
        if (!isFree(spot)) continue;
        occupy(spot, SPACING);
        return spot;
      }
    }
    return [x, y];
  }
  return { beside, keepClear: (at: ScreenPoint) => occupy(at, BADGE_RADIUS + 5) };
}

const spell = ([x, y]: ScreenPoint) => `${x.toFixed(1)} ${y.toFixed(1)}`;

function furniture(view: Viewport, units: Units): string {
  const { label, widthPt } = scaleRule(metresPerPoint(view), 160, units);
  return (
    `<path class="rule" d="M1 1H${view.width - 1}V${view.height - 1}H1z"/>` +
    `<g transform="translate(12 ${view.height - 44})"><rect class="plate" width="${widthPt + 20}" height="32" rx="4"/>` +
    `<path class="rule" d="M10 16v9h${widthPt}v-9"/><text x="${10 + widthPt / 2}" y="17">${label}</text></g>` +
    `<g transform="translate(${view.width - 40} 12)"><rect class="plate" width="28" height="44" rx="4"/>` +
    '<path d="M14 5l7 20-7-5-7 5z"/><text x="14" y="38">N</text></g>'
  );
}

/** The features with their numbers, over the picture of a sheet if there is one. */
export function overviewSvg(layer: ExportLayer, view: Viewport, units: Units): string {
  const onPage = (position: Position) => toScreen(view, lonLatOf(position));
  const outline = (path: Position[]) =>
    `M${path
      .map((each) => spell(onPage(each)))
      .filter((each, at, all) => each !== all[at - 1])
      .join('L')}`;
  const anchors = layer.features.map(({ geometry }) => toScreen(view, anchorOf(geometry)));
  const placer = badgePlacer(view);
  anchors.forEach(placer.keepClear);
  const spots = anchors.map(placer.beside);

  const leaders = anchors.map((anchor, index) => `M${spell(anchor)}L${spell(spots[index]!)}`);
  const shapes = layer.features.map((feature) => {
    const { points, lines, polygons } = partsOf(feature.geometry);
    const dots = points.map(
      (each) => `<circle class="dot" r="5" transform="translate(${spell(onPage(each))})"/>`,
    );
    const paths = (lines.length ? lines : polygons.flat()).map(outline).join('');
    const drawn = paths
      ? `<path class="${lines.length ? 'line' : 'area'}" d="${paths}"/>`
      : dots.join('');
    return `<g color="${symbolOf(feature, layer).color}">${drawn}</g>`;
  });
  const badges = spots.map(
    (spot, index) =>
      `<g transform="translate(${spell(spot)})"><circle class="plate" r="${BADGE_RADIUS}"/><text y="4">${index + 1}</text></g>`,
  );
  return (
    `<svg viewBox="0 0 ${view.width} ${view.height}"><path class="rule" d="${leaders.join('')}"/>` +
    `${shapes.join('')}${badges.join('')}${furniture(view, units)}</svg>`
  );
}

import type { Position } from 'geojson';

import { viewOf } from '@core/exchange/bytes';
import { requireWithin } from '@core/exchange/limits';
import { noParts, type Parts } from '@core/exchange/parts';

const [POINT, LINE, POLYGON, ARCS, COMPOUND_CURVE, CURVE_POLYGON, TRIANGLE] = [
  1, 2, 3, 8, 9, 10, 17,
];
const COLLECTIONS = [4, 5, 6, 7, 11, 12, 15, 16];
/** PostGIS's flags in the type. */
const [HAS_Z, HAS_M, HAS_SRID] = [0x80000000, 0x40000000, 0x20000000];
const ARC_STEP = Math.PI / 90;
const TURN = 2 * Math.PI;

/** The vertices after `from` along the circle through three points. */
function arc(from: Position, via: Position, to: Position): Position[] {
  const [x = 0, y = 0] = from;
  const [bx, by, cx, cy] = [via[0]! - x, via[1]! - y, to[0]! - x, to[1]! - y];
  const [cross, b2, c2] = [2 * (bx * cy - by * cx), bx ** 2 + by ** 2, cx ** 2 + cy ** 2];
  if (c2 && !(Math.abs(cross) > 1e-9 * c2)) return [via, to];
  const [ox, oy] = c2
    ? [(cy * b2 - by * c2) / cross, (bx * c2 - cx * b2) / cross]
    : [bx / 2, by / 2];
  const start = Math.atan2(-oy, -ox);
  const leftward = c2 ? (Math.atan2(cy - oy, cx - ox) - start + TURN) % TURN : TURN;
  const sweep = cross < 0 ? leftward - TURN : leftward;
  const [steps, radius] = [Math.ceil(Math.abs(sweep) / ARC_STEP), Math.hypot(ox, oy)];
  return Array.from({ length: steps }, (_, index) => {
    const share = (index + 1) / steps;
    if (share === 1) return to;
    const angle = start + sweep * share;
    const heights = from.slice(2).map((height) => height + (to[2]! - height) * share);
    return [x + ox + radius * Math.cos(angle), y + oy + radius * Math.sin(angle), ...heights];
  });
}

/** Well-known binary, ISO's or PostGIS's. Arcs become short straight lines. Throws if cut off. */
export function readWkb(bytes: Uint8Array): { parts: Parts; srid: number } {
  const [view, parts] = [viewOf(bytes), noParts()];
  let [at, srid] = [0, 0];

  /** Hands each line, which may be a ring or a piece of a longer one, to `onLine`. */
  function geometry(onLine: (line: Position[]) => void, depth: number): void {
    requireWithin('nesting', depth);
    const little = view.getUint8(at++) === 1;
    const uint32 = () => view.getUint32((at += 4) - 4, little);
    const double = () => view.getFloat64((at += 8) - 8, little);
    const code = uint32();
    if (code & HAS_SRID) srid = uint32();
    const [type, form] = [(code & 0xffff) % 1000, Math.floor((code & 0xffff) / 1000)];

    function position(): Position {
      const values =
        code & HAS_Z || form & 1 ? [double(), double(), double()] : [double(), double()];
      if (code & HAS_M || form & 2) at += 8;
      return values;
    }
    function many<Item>(read: () => Item): Item[] {
      const items: Item[] = [];
      for (let left = uint32(); left > 0; left--) items.push(read());
      return items;
    }
    function innerLines(): Position[][] {
      const lines: Position[][] = [];
      many(() => geometry((line) => lines.push(line), depth + 1));
      return lines;
    }

    if (type === POINT) {
      const point = position();
      if (!Number.isNaN(point[0])) parts.points.push(point);
    } else if (type === LINE) onLine(many(position));
    else if (type === POLYGON || type === TRIANGLE) parts.polygons.push(many(() => many(position)));
    else if (type === CURVE_POLYGON) parts.polygons.push(innerLines());
    else if (type === COMPOUND_CURVE)
      onLine(innerLines().flatMap((piece, index) => piece.slice(index ? 1 : 0)));
    else if (type === ARCS)
      onLine(
        many(position).flatMap((to, index, all) =>
          index % 2 ? [] : index ? arc(all[index - 2]!, all[index - 1]!, to) : [to],
        ),
      );
    else if (COLLECTIONS.includes(type)) many(() => geometry(onLine, depth + 1));
    else throw new RangeError(`unknown geometry type ${type}`);
  }

  geometry((line) => parts.lines.push(line), 0);
  return { parts, srid };
}

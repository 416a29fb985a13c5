import { z } from 'zod';

import type { TrackPoint } from '@core/model/track';

type Known = number | null;

/** A stored point. A null in its place is the break between two segments. */
export type Row = [lon: number, lat: number, ele: Known, t: Known, acc: Known] | null;

// A plain test, because a schema for each number takes seconds on a long track with no JIT.
const isRow = (row: unknown) =>
  row === null || (Array.isArray(row) && Number.isFinite(row[0]) && Number.isFinite(row[1]));
export const rowsSchema = z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow));

export function toRows(points: readonly TrackPoint[], afterBreak: boolean): Row[] {
  const rows = points.map(({ lon, lat, ele, t, acc }): Row => [
    lon,
    lat,
    ele ?? null,
    t ?? null,
    acc ?? null,
  ]);
  return afterBreak ? [null, ...rows] : rows;
}

/** The points between breaks. The first run goes on from the rows before these. */
export function toRuns(rows: readonly Row[]): TrackPoint[][] {
  let run: TrackPoint[] = [];
  const runs = [run];
  for (const row of rows) {
    if (!row) {
      runs.push((run = []));
      continue;
    }
    const point: TrackPoint = { lon: row[0], lat: row[1] };
    if (typeof row[2] === 'number') point.ele = row[2];
    if (typeof row[3] === 'number') point.t = row[3];
    if (typeof row[4] === 'number') point.acc = row[4];
    run.push(point);
  }
  return runs;
}

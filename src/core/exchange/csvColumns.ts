import { type Axis, readAngle } from '@core/coordinates/angle';
import { readNumber } from '@core/units/number';

/** Where a table keeps its positions. Columns are counted from zero. */
export type CsvColumns = (
  | { kind: 'two'; x: number; y: number; z?: number }
  /** A whole geometry, or both coordinates, in one cell. */
  | { kind: 'one'; column: number; xFirst: boolean }
) & {
  /** The numbers are not WGS 84 degrees, even if they are small enough to be. */
  otherCrs?: boolean;
  /** The coordinate system in which the user has confirmed the order of the axes. */
  orderCheckedIn?: string;
};

export interface ColumnsQuestion {
  outcome: 'needs-columns';
  message: string;
  headers: string[];
  firstRows: string[][];
  /** Null where nothing in the file suggests a position. */
  proposal: CsvColumns | null;
}

const PLAIN = /^-?\d+(\.\d+)?$/;

/** An angle in any spelling, or a projected coordinate; NaN for anything else. */
export function readCoordinate(cell: string, axis: Axis): number {
  if (PLAIN.test(cell)) return Number(cell);
  const text = cell.replace(/[\uff00-\uffef]+/g, (wide) => wide.normalize('NFKC'));
  // The number comes first, because "6 051 028" is an easting and not 6° 51′ 28″.
  return readNumber(text) ?? readAngle(text, axis) ?? NaN;
}

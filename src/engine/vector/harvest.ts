import type { LeftOut, ReadInput } from '@core/engine/vectorJobs';
import { requireWithin } from '@core/exchange/limits';
import type { Parts } from '@core/exchange/parts';
import type { ZipEntry } from '@core/exchange/zipReader';
import type { AttributeValue } from '@core/model/feature';
import type { Field, GeometryType, LayerSymbol } from '@core/model/layer';
import type { NewTrack, TrackPoint } from '@core/model/track';

export type Cell = AttributeValue | undefined;
export type Look = Partial<Pick<LayerSymbol, 'shape' | 'color'>>;

/** A feature as the file has it: any mix of parts, in any coordinate system, with untyped cells. */
export interface Row {
  /** Its number in the file, by which the summary names it. */
  number: number;
  parts: Parts;
  cells: Cell[];
  name?: string;
  note?: string;
  time?: number;
  looks?: Partial<Record<GeometryType, Look>>;
  photos?: Pick<ZipEntry, 'name' | 'read'>[];
}

/** `type` and `options` are what the file declares, if anything. */
export interface Column extends Partial<Field> {
  key: string;
  /** It becomes a field even if it is empty, since it may be there to be filled in. */
  listed?: boolean;
}

export const inColour = (color: string | undefined): Row['looks'] =>
  color ? { point: { color }, line: { color }, polygon: { color } } : undefined;

export class Table {
  readonly columns: Column[] = [];
  readonly rows: Row[] = [];
  private readonly indexes = new Map<string, number>();

  /** `rowWord` is what the format calls a row. */
  constructor(
    public name: string,
    readonly rowWord: string,
  ) {}

  /** The index of the column with this key, which is added if it is new. */
  column(key: string, declared?: Partial<Column>): number {
    return this.indexes.get(key) ?? this.addColumn(key, declared);
  }

  addColumn(key: string, declared?: Partial<Column>): number {
    requireWithin('fields', this.columns.length + 1);
    this.indexes.set(key, this.columns.length);
    return this.columns.push({ ...declared, key }) - 1;
  }

  label({ number, name }: Pick<Row, 'number' | 'name'>): string {
    return labelOf(`${this.rowWord} ${number}`, name);
  }
}

export const labelOf = (what: string, name: string | undefined): string =>
  name ? `${what} “${name.slice(0, 60)}”` : what;

export const NO_POSITION = 'No position';
export const BAD_POSITION = 'Coordinates unreadable or not on the Earth';

export const TRACK_READINGS = 'Readings at track points, such as speed or heart rate';

const MOST_NAMED = 1000;

/** All that the readers have found in one file. */
export class Harvest {
  readonly tables: Table[] = [];
  readonly tracks: { track: NewTrack; segments: TrackPoint[][] }[] = [];
  readonly leftOut: LeftOut[] = [];
  private rowCount = 0;
  private vertexCount = 0;

  addTable(name: string, rowWord: string): Table {
    const table = new Table(name, rowWord);
    this.tables.push(table);
    return table;
  }

  addRow(table: Table, row: Row): void {
    requireWithin('features', ++this.rowCount);
    table.rows.push(row);
  }

  countVertices(count: number): void {
    requireWithin('vertices', (this.vertexCount += count));
  }

  addTrack(label: string, track: NewTrack, read: TrackPoint[][]): void {
    let number = 0;
    const isPlaced = ({ lon, lat }: TrackPoint) => {
      number++;
      if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return true;
      this.leaveOut(`Point ${number} of ${label}`, BAD_POSITION);
      return false;
    };
    const segments = read.map((points) => points.filter(isPlaced)).filter(({ length }) => length);
    this.countVertices(number);
    if (segments.length) requireWithin('tracks', this.tracks.push({ track, segments }));
    else this.leaveOut(label, NO_POSITION);
  }

  leaveOut(item: string, reason: string): void {
    let group = this.leftOut.find((each) => each.reason === reason);
    if (!group) this.leftOut.push((group = { reason, count: 0, items: [] }));
    if (++group.count <= MOST_NAMED) group.items.push(item);
  }
}

/** What a reader works with. `name` is that of the file in hand, which may lie in a zip. */
export interface Reading extends ReadInput {
  harvest: Harvest;
  progress(fraction: number): void;
  /** Another file of the same zip, by the path with which this one refers to it. */
  beside(path: string): ZipEntry | undefined;
}

/** A value of JSON or SQLite as a cell. What is neither text nor a number becomes its JSON. */
export function toCell(value: unknown): Cell {
  if (typeof value === 'string') return value.trim() || undefined;
  if (typeof value === 'number') return Number.isFinite(value) ? value : undefined;
  return value === null || value === undefined ? undefined : JSON.stringify(value);
}

import { joinBytes } from '@engine/bytes';

import { blockRowBytes, COMPRESSION } from '../image';
import type { OpenDecoder } from './codec';
import { CODE_BITS, faxTables, MODE } from './faxCodes';

/** A row is the list of columns at which its colour changes, starting from white. */
type Edges = number[];

class FaxReader {
  bit = 0;

  constructor(
    public bytes: Uint8Array,
    private readonly widthPx: number,
    private readonly tables: ReturnType<typeof faxTables>,
  ) {}

  private peek(count: number): number {
    const { bytes, bit } = this;
    const at = bit >> 3;
    if (at >= bytes.length) throw new Error('The fax data ends early');
    const word = (bytes[at]! << 24) | ((bytes[at + 1] ?? 0) << 16) | ((bytes[at + 2] ?? 0) << 8);
    return (word << (bit & 7)) >>> (32 - count);
  }

  takeBit(): number {
    const value = this.peek(1);
    this.bit++;
    return value;
  }

  /** Eleven zeros or more, and a one. */
  skipLineMark(): void {
    if (this.peek(11) === 0) while (!this.takeBit());
  }

  private takeCode(table: Int32Array): number {
    const entry = table[this.peek(CODE_BITS)];
    if (!entry) throw new Error('Not a fax code');
    this.bit += entry & 15;
    return entry >> 4;
  }

  /** Adds the edge at the end of the next run, which starts at `column`. */
  private takeRun(edges: Edges, column: number): number {
    const table = this.tables.runs[edges.length & 1]!;
    for (let part = 64; part >= 64; column += part) part = this.takeCode(table);
    edges.push(column);
    return column;
  }

  rowOfRuns(): Edges {
    const edges: Edges = [];
    for (let column = 0; column < this.widthPx;) column = this.takeRun(edges, column);
    return edges;
  }

  rowAgainst(above: Edges): Edges {
    const { widthPx } = this;
    const edges: Edges = [];
    for (let column = -1, ahead = 0; column < widthPx;) {
      while (ahead < above.length && above[ahead]! <= column) ahead++;
      // The next edge above that changes colour the same way as ours will.
      const match = ahead + ((ahead ^ edges.length) & 1);
      const mode = this.takeCode(this.tables.modes);
      if (mode === MODE.pass) column = above[match + 1] ?? widthPx;
      else if (mode === MODE.runs)
        column = this.takeRun(edges, this.takeRun(edges, Math.max(column, 0)));
      else edges.push((column = (above[match] ?? widthPx) + mode));
    }
    return edges;
  }
}

function toBits(edges: Edges, widthPx: number, row: Uint8Array): Uint8Array {
  for (let index = 0; index < edges.length; index += 2) {
    const end = Math.min(widthPx, edges[index + 1] ?? widthPx);
    for (let column = edges[index]!; column < end; column++)
      row[column >> 3]! |= 128 >> (column & 7);
  }
  return row;
}

/** CCITT modified Huffman, group 3 and group 4. */
export const openFax: OpenDecoder = async (image) => {
  const { blockWidth, compression, faxOptions } = image;
  const tables = faxTables();
  const longestRowBytes = blockWidth * 2;

  function nextRow(reader: FaxReader, above: Edges): Edges {
    if (compression === COMPRESSION.fax4) return reader.rowAgainst(above);
    if (compression === COMPRESSION.faxRuns) reader.bit = (reader.bit + 7) & ~7;
    else reader.skipLineMark();
    return faxOptions & 1 && !reader.takeBit() ? reader.rowAgainst(above) : reader.rowOfRuns();
  }

  return {
    async *decode(block) {
      const reader = new FaxReader(block.head, blockWidth, tables);
      for (let row = 0, edges: Edges = []; row < block.rows; row++) {
        while (reader.bytes.length - (reader.bit >> 3) < longestRowBytes) {
          const next = await block.more();
          if (!next) break;
          reader.bytes = joinBytes([reader.bytes.subarray(reader.bit >> 3), next]);
          reader.bit &= 7;
        }
        edges = nextRow(reader, edges);
        yield toBits(edges, blockWidth, new Uint8Array(blockRowBytes(image)));
      }
    },
  };
};

import { UserError } from '@core/errors';

type Kernel =
  | 'accumulate'
  | 'coverage'
  | 'decodeLzw'
  | 'decodeUnits'
  | 'encodeScan'
  | 'halve'
  | 'inflate'
  | 'interleave'
  | 'lookUp'
  | 'narrow'
  | 'placeQuarter'
  | 'startScan'
  | 'toPalette'
  | 'unpackBits'
  | 'warp';

/** The functions of ./assembly, where each is described. They take addresses and counts. */
type Exports = Record<Kernel, (...values: number[]) => number> & { memory: WebAssembly.Memory };

export interface Kernels<Area extends string> {
  run: Exports;
  /** Views of the kernels' memory; a view's `byteOffset` is its address. */
  areas: Record<Area, Uint8Array<ArrayBuffer>>;
}

const WASM_PAGE_BYTES = 65536;
/** Vector loads and stores reach a little past the end of an area. */
const SLACK_BYTES = 64;

/** An instance whose memory is laid out once, so that views of it stay valid. */
export async function createKernels<Area extends string>(
  module: WebAssembly.Module,
  areaBytes: Record<Area, number>,
): Promise<Kernels<Area>> {
  const run = (await WebAssembly.instantiate(module)).exports as unknown as Exports;
  const start = run.memory.buffer.byteLength;
  let end = start;
  const places = Object.entries<number>(areaBytes).map(([name, bytes]) => {
    const at = end;
    end += (Math.ceil(bytes / SLACK_BYTES) + 1) * SLACK_BYTES;
    return { name, at, bytes };
  });
  try {
    run.memory.grow(Math.ceil((end - start) / WASM_PAGE_BYTES));
  } catch {
    throw new UserError('This map is too wide for this phone’s memory. Export a smaller area.');
  }
  const { buffer } = run.memory;
  const areas = places.map(({ name, at, bytes }) => [name, new Uint8Array(buffer, at, bytes)]);
  return { run, areas: Object.fromEntries(areas) as Kernels<Area>['areas'] };
}

/** The same bytes as 32-bit words, such as whole pixels. */
export const wordsOf = (bytes: Uint8Array): Int32Array =>
  new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);

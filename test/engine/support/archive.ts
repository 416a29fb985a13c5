import { decode } from 'jpeg-js';
import { PMTiles } from 'pmtiles';
import { PNG } from 'pngjs';

/** Reads an archive with the format's own library, and its tiles with decoders that are not ours. */
export async function openArchive(bytes: Uint8Array) {
  const archive = new PMTiles({
    getKey: () => 'archive',
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
  const header = await archive.getHeader();
  const tiles = new Map();

  async function readTile(zoom: number, x: number, y: number) {
    const found = await archive.getZxy(zoom, x, y);
    const file = found && Buffer.from(found.data);
    return (
      file && (file[0] === 0xff ? decode(file, { tolerantDecoding: false }) : PNG.sync.read(file))
    );
  }

  /** Red, green and blue at a place; null where nothing is drawn. */
  async function colourAt(
    [lon, lat]: [number, number],
    zoom = header.maxZoom,
  ): Promise<number[] | null> {
    const x = (((lon + 540) % 360) / 360) * 2 ** zoom;
    const y = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** zoom;
    const key = [zoom, Math.floor(x), Math.floor(y)] as const;
    if (!tiles.has(`${key}`)) tiles.set(`${key}`, readTile(...key));
    const tile = await tiles.get(`${key}`);
    if (!tile) return null;
    const at =
      (Math.floor((y % 1) * tile.width) * tile.width + Math.floor((x % 1) * tile.width)) * 4;
    return tile.data[at + 3] ? [...tile.data.subarray(at, at + 3)] : null;
  }

  return { header, colourAt };
}

/** The greatest difference in any channel; infinite if only one of the two is drawn. */
export const colourGap = (shown: number[] | null, wanted: number[] | null): number =>
  shown && wanted
    ? Math.max(...shown.map((value, band) => Math.abs(value - wanted[band])))
    : shown === wanted
      ? 0
      : Infinity;

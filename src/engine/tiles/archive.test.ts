import { Compression, PMTiles } from 'pmtiles';

import { startArchive } from './archive';

test.each([4, 90])(
  'the reference reader finds each of %i² tiles across the antimeridian',
  async (side) => {
    const parts: Uint8Array[] = [];
    let file: Buffer;
    const output = {
      append: async (bytes) => void parts.push(bytes.slice()),
      close: async (header) => (file = Buffer.concat(parts)).set(header),
    };
    const archive = await startArchive(
      output,
      { minZoom: 20, maxZoom: 20, tileSize: 256 },
      [179, -1, -179, 1],
    );
    const tiles = Array.from({ length: side ** 2 }, (_, at) => ({
      zoom: 20,
      x: 2 ** 20 - 2 + (at % side),
      y: 2 ** 19 + Math.floor(at / side),
    }));
    for (const tile of tiles)
      await archive.add(tile, new TextEncoder().encode(`${tile.x}/${tile.y}`));
    await archive.finish();

    const reader = new PMTiles({
      getKey: () => 'archive',
      getBytes: async (at, length) => ({
        data: new Uint8Array(file.subarray(at, at + length)).buffer,
      }),
    });
    const found = [];
    for (const { x, y } of tiles)
      found.push(Buffer.from((await reader.getZxy(20, x % 2 ** 20, y)).data).toString());
    expect(found).toEqual(tiles.map(({ x, y }) => `${x}/${y}`));
    expect(await reader.getZxy(20, 500, 2 ** 19)).toBeUndefined();
    expect(await reader.getMetadata()).toEqual({ type: 'overlay' });
    expect(await reader.getHeader()).toMatchObject({
      internalCompression: Compression.None,
      minLon: -180,
      maxLon: 180,
    });
  },
);

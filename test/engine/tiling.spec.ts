import { decode } from 'jpeg-js';

import { colourGap } from './support/archive';
import { ENCODINGS, expect, test } from './support/engine';
import { CENTRES, patternTiff, SQUARES } from './support/pattern';

const SIDE = 520;

async function worstGap(archive, places, zoom?: number) {
  const shown = await Promise.all<any>(places.map((place) => archive.colourAt(place, zoom)));
  return Math.max(...shown.map((colour, at) => colourGap(colour, SQUARES[at].colour)));
}

for (const encoding of ENCODINGS) {
  test(`a large sheet gets a preview, then every level and a thumbnail (${encoding})`, async ({
    rigs,
  }) => {
    const rig = rigs[encoding];
    const fractions: number[] = [];
    let preview;
    const result = await rig.tileMap(
      patternTiff({ side: SIDE }),
      { at: CENTRES, workers: 3 },
      {
        async onEvent(event) {
          if (event.type === 'progress') fractions.push(event.fraction);
          else
            preview = { ...event, ...(await rig.archive('preview')), progress: fractions.length };
        },
      },
    );

    expect(result.sheet).toMatchObject({
      widthPx: 3120,
      heightPx: 2600,
      crs: { code: 'EPSG:32633' },
    });
    expect(result.sheet.metresPerPixel).toBeCloseTo(2, 1);
    expect(preview).toMatchObject({ progress: 0, sheet: result.sheet });
    expect(await worstGap(preview, result.at)).toBeLessThan(6);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);

    const archive = await rig.archive();
    const { minZoom, maxZoom, tileSize } = result.pyramid;
    expect(archive.header).toMatchObject({ minZoom, maxZoom });
    const tilePixelM = (40_075_017 * Math.cos((48.09 * Math.PI) / 180)) / 2 ** maxZoom / tileSize;
    expect(tilePixelM).toBeGreaterThan(1.8);
    expect(tilePixelM).toBeLessThan(2.03);
    for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
      expect(await worstGap(archive, result.at, zoom), `zoom ${zoom}`).toBeLessThan(6);
    }

    const { width, height, data } = decode(rig.files.stored.get('thumbnail')!);
    const middle = ((height >> 1) * width + Math.round(width * CENTRES[14][0])) * 4;
    expect(colourGap([...data.subarray(middle, middle + 3)], SQUARES[14].colour)).toBeLessThan(6);
  });
}

test('one huge strip is read a little at a time, with no preview', async ({ rigs }) => {
  const file = patternTiff({ side: SIDE, stripRows: SIDE * 5 });
  const result = await rigs.binary.tileMap(file, { at: CENTRES, workers: 2 });
  expect(await worstGap(await rigs.binary.archive(), result.at)).toBeLessThan(6);
  expect(rigs.binary.files.stored.has('preview')).toBe(false);
});

test('on a sheet 1,200 km wide, every edge lands within a third of a pixel', async ({ rigs }) => {
  const side = 100;
  // Pairs that straddle the sheet's left edge, then each edge between two squares.
  const at = SQUARES.flatMap(({ centre: [u, v] }) =>
    [-0.35, 0.35].map((offPx): [number, number] => [u - 1 / 12 + offPx / (side * 6), v]),
  );
  const result = await rigs.binary.tileMap(patternTiff({ side, metresPerPixel: 2000 }), { at });
  const { colourAt } = await rigs.binary.archive();
  const brightness = ([red, green, blue]: number[]) => 0.299 * red + 0.587 * green + 0.114 * blue;

  for (const [number, { colour }] of SQUARES.entries()) {
    const [before, after] = [
      await colourAt(result.at[number * 2]),
      await colourAt(result.at[number * 2 + 1]),
    ];
    expect([!!before, !!after]).toEqual([number % 6 > 0, true]);
    if (!before || colour[2] < 128) continue;
    const halfway = (brightness(SQUARES[number - 1].colour) + brightness(colour)) / 2;
    expect(brightness(before)).toBeLessThan(halfway);
    expect(brightness(after!)).toBeGreaterThan(halfway);
  }
});

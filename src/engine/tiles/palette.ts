/** Colours are counted in cells of 6 bits a channel; entry 0 of the palette is "nothing". */
const CELLS = 1 << 18;
const COLOURS = 255;

/** For each cell, its place in this picture's list; zero between pictures. */
const placeOfCell = new Int32Array(CELLS);
/** For each place, four sums: red, green, blue and pixels. */
const sums = new Int32Array(CELLS * 4 + 4);
const cellOfPlace = new Int32Array(CELLS + 1);

/** Some neighbouring colours, as a run of places, and the cut that would part them best. */
interface Group {
  places: Int32Array;
  mean: number[];
  widest: number;
  error: number;
}

function groupOf(places: Int32Array): Group {
  let [pixels, red, green, blue, reds, greens, blues] = [0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < places.length; index++) {
    const at = places[index]! * 4;
    const share = 1 / sums[at + 3]!;
    pixels += sums[at + 3]!;
    red += sums[at]!;
    green += sums[at + 1]!;
    blue += sums[at + 2]!;
    reds += sums[at]! * share * sums[at]!;
    greens += sums[at + 1]! * share * sums[at + 1]!;
    blues += sums[at + 2]! * share * sums[at + 2]!;
  }
  const mean = [red / pixels, green / pixels, blue / pixels];
  const errors = [reds - red * mean[0]!, greens - green * mean[1]!, blues - blue * mean[2]!];
  const error = Math.max(...errors);
  return { places, mean, widest: errors.indexOf(error), error: places.length > 1 ? error : 0 };
}

function split({ places, mean, widest }: Group): Group[] {
  const middle = mean[widest]!;
  let lower = 0;
  for (let index = 0; index < places.length; index++) {
    const place = places[index]!;
    if (sums[place * 4 + widest]! > middle * sums[place * 4 + 3]!) continue;
    places[index] = places[lower]!;
    places[lower++] = place;
  }
  return [groupOf(places.subarray(0, lower)), groupOf(places.subarray(lower))];
}

/** Replaces each pixel by the place of its colour's cell, and returns how many places there are. */
function countColours(pixels: Int32Array): number {
  let count = 0;
  for (let index = 0; index < pixels.length; index++) {
    const pixel = pixels[index]!;
    const alpha = pixel >>> 24;
    if (alpha < 128) {
      pixels[index] = 0;
      continue;
    }
    let red = pixel & 255;
    let green = (pixel >> 8) & 255;
    let blue = (pixel >> 16) & 255;
    if (alpha < 255) {
      red = Math.min(255, (red * 255) / alpha) | 0;
      green = Math.min(255, (green * 255) / alpha) | 0;
      blue = Math.min(255, (blue * 255) / alpha) | 0;
    }
    const cell = ((red >> 2) << 12) | ((green >> 2) << 6) | (blue >> 2);
    let place = placeOfCell[cell]!;
    if (!place) cellOfPlace[(placeOfCell[cell] = place = ++count)] = cell;
    sums[place * 4]! += red;
    sums[place * 4 + 1]! += green;
    sums[place * 4 + 2]! += blue;
    sums[place * 4 + 3]!++;
    pixels[index] = place;
  }
  return count;
}

/**
 * Reduces premultiplied pixels, which it overwrites, to a palette by cutting the most varied group
 * of colours in two until there are enough. A pixel comes out opaque or as entry 0.
 */
export function toPalette(pixels: Int32Array): { data: Uint8Array; palette: number[][] } {
  const count = countColours(pixels);
  const groups = [groupOf(new Int32Array(count).map((_, index) => index + 1))];
  while (groups.length < COLOURS) {
    const worst = groups.reduce((a, b) => (b.error > a.error ? b : a));
    if (worst.error < 1) break;
    groups.splice(groups.indexOf(worst), 1, ...split(worst));
  }

  const entryOfPlace = new Uint8Array(count + 1);
  groups.forEach(({ places }, index) =>
    places.forEach((place) => (entryOfPlace[place] = index + 1)),
  );
  const data = new Uint8Array(pixels.length);
  for (let index = 0; index < data.length; index++) data[index] = entryOfPlace[pixels[index]!]!;

  for (let place = 1; place <= count; place++) placeOfCell[cellOfPlace[place]!] = 0;
  sums.fill(0, 0, count * 4 + 4);
  const colours = groups.map(({ mean }) => [...mean.map(Math.round), 255]);
  return { data, palette: [[0, 0, 0, 0], ...colours] };
}

import { DISK_FULL, messageOf, UserError } from '@core/errors';
import { type Circumstances, withExif } from '@core/features/exif';
import type { NewPhoto } from '@core/model/photo';
import { SYMBOL_PX } from '@core/model/symbolSet';
import type { Size } from '@core/scene/camera';
import type { Platform } from '@platform/platform';

const PHOTO_PX = 2560;
/** A redrawn JPEG's headers, colour profile included, end well within this. */
const HEADER_BYTES = 32_768;

type Tools = Pick<Platform, 'pictures' | 'files'>;

export function scaled({ width, height }: Size, longestPx: number, mostScale: number): Size {
  const scale = Math.min(mostScale, longestPx / Math.max(width, height));
  const side = (px: number) => Math.max(1, Math.round(px * scale));
  return { width: side(width), height: side(height) };
}

export async function redrawInto(
  { pictures, files }: Tools,
  uri: string,
  path: string,
  how: Parameters<Tools['pictures']['redraw']>[1],
): Promise<Size> {
  const {
    uri: copy,
    width,
    height,
  } = await pictures.redraw(uri, how).catch((error: unknown) => {
    if (messageOf(error) === DISK_FULL) throw error;
    throw new UserError('This picture could not be read. Use a JPEG or a PNG.');
  });
  await files.copyIn(copy, path).finally(() => pictures.release(copy));
  return { width, height };
}

/** Makes any picture an upright JPEG that carries its time and place. */
export async function writePhoto(
  tools: Tools,
  uri: string,
  path: string,
  taken: Circumstances,
): Promise<NewPhoto> {
  const { files } = tools;
  const sizeFor = (size: Size) => scaled(size, PHOTO_PX, 1);
  const size = await redrawInto(tools, uri, path, { format: 'jpg', sizeFor });
  const bytes = await files.read(path, 0, (await files.size(path)) ?? 0);
  await files.write(path, withExif(bytes.subarray(0, HEADER_BYTES), taken));
  if (bytes.length > HEADER_BYTES) await files.append(path, bytes.slice(HEADER_BYTES));
  return { format: 'jpg', ...size, ...taken };
}

/** Makes any picture a PNG of the one size that the map scales symbols from. */
export const writeSymbol = (tools: Tools, uri: string, path: string) =>
  redrawInto(tools, uri, path, {
    format: 'png',
    sizeFor: (size) => scaled(size, SYMBOL_PX, Infinity),
  });

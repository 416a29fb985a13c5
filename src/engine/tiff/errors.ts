import { UserError } from '@core/errors';
import { isUserError } from '@engine/job';

export const cutOff = (): UserError =>
  new UserError('This file is cut off: its end is missing. Download or copy it again.');

export const damaged = (part: string): UserError =>
  new UserError(`This file is damaged: its ${part} cannot be read. Download or export it again.`);

export const unsupported = (what: string): UserError =>
  new UserError(
    `This TIFF uses ${what}, which Backsight cannot read. ` +
      'Export it again as a tiled RGB GeoTIFF with Deflate or JPEG compression.',
  );

/** For a `catch`: whatever a parser or a codec throws means that the part is damaged. */
export const blame =
  (part: string) =>
  (error: unknown): never => {
    throw isUserError(error) ? error : damaged(part);
  };

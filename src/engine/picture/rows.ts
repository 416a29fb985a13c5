import type { OpenRows } from '@engine/raster/source';

const BAND_ROWS = 128;

export const openPhotoRows: OpenRows<Blob> = async ({ widthPx, recipe }) => {
  const image = await createImageBitmap(recipe);
  const band = new OffscreenCanvas(widthPx, BAND_ROWS).getContext('2d', {
    willReadFrequently: true,
  })!;
  // A plan with a clear background is meant to be seen on paper.
  band.fillStyle = 'white';
  return {
    bandRows: BAND_ROWS,
    async read(top, count, into) {
      band.fillRect(0, 0, widthPx, count);
      band.drawImage(image, 0, top, widthPx, count, 0, 0, widthPx, count);
      into.set(band.getImageData(0, 0, widthPx, count).data);
    },
  };
};

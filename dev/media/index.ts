import type { Media } from '@platform/media';

import { chooseFiles } from '../browser/device';
import { DrawnViewfinder } from './DrawnViewfinder';
import { media } from './knobs';

export const browserMedia = (): Media => ({
  camera: {
    requestAccess: async () => media.getState().camera === 'granted',
    Viewfinder: DrawnViewfinder,
  },
  gallery: {
    pick: async () => (media.getState().gallery === 'granted' ? chooseFiles('image/*') : 'denied'),
    pickedWhileDead: async () => [],
  },
  pictures: {
    async redraw(uri, { format, sizeFor }) {
      const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
      const { width, height } = sizeFor(bitmap);
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d', { willReadFrequently: true })?.drawImage(bitmap, 0, 0, width, height);
      const type = format === 'png' ? 'image/png' : 'image/jpeg';
      const blob = await canvas.convertToBlob({ type, quality: 0.85 });
      return { uri: URL.createObjectURL(blob), width, height };
    },
    release: (uri) => URL.revokeObjectURL(uri),
  },
});

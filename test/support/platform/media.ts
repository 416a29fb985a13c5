import type { Media, Picture } from '@platform/media';

import type { MemoryFiles } from '../memoryFiles';

/** The markers of a JPEG around text in place of pixels. */
const jpegOf = (text: string) =>
  Buffer.concat([
    Buffer.from('ffd8ffe000104a46494600010100000100010000ffda0002', 'hex'),
    Buffer.from(text),
    Buffer.from('ffd9', 'hex'),
  ]);

/** Any address is a picture of 4000 × 3000, unless it has "broken" in it. */
export function testMedia(files: MemoryFiles) {
  const album = { picked: [] as Picture[] | 'denied' };
  const media: Media = {
    camera: { requestAccess: async () => true, Viewfinder: () => null },
    gallery: { pick: async () => album.picked, pickedWhileDead: async () => [] },
    pictures: {
      async redraw(from, { sizeFor }) {
        if (from.includes('broken')) throw new Error('Could not decode the image');
        const uri = `redrawn:${from}`;
        files.outside.set(uri, jpegOf(from));
        return { uri, ...sizeFor({ width: 4000, height: 3000 }) };
      },
      release: (uri) => void files.outside.delete(uri),
    },
  };
  return { ...media, album };
}

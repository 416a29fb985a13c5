import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Media } from '@platform/media';

import { Viewfinder } from './Viewfinder';

const FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG };

export const nativeMedia = (): Media => ({
  camera: {
    requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    Viewfinder,
  },
  gallery: {
    // The system's picker needs no permission, but a managed phone can forbid it.
    async pick(most) {
      try {
        const { assets } = await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: most > 1,
          selectionLimit: most,
          exif: true,
        });
        return assets ?? [];
      } catch (error) {
        if (/permission|SecurityException/i.test(String(error))) return 'denied';
        throw error;
      }
    },
    async pickedWhileDead() {
      const result = await getPendingResultAsync();
      return (result && 'assets' in result && result.assets) || [];
    },
  },
  pictures: {
    async redraw(uri, { format, sizeFor }) {
      // Each of these holds a whole bitmap, which the garbage collector cannot see.
      const held: { release(): void }[] = [];
      try {
        const context = ImageManipulator.manipulate(uri);
        held.push(context);
        const upright = await context.renderAsync();
        held.push(upright);
        const size = sizeFor({ width: upright.width, height: upright.height });
        const resized = await context.resize(size).renderAsync();
        held.push(resized);
        return await resized.saveAsync({ format: FORMATS[format], compress: 0.85 });
      } finally {
        for (const each of held) each.release();
      }
    },
    release(uri) {
      const file = uri.startsWith(Paths.cache.uri) ? new File(uri) : null;
      if (file?.exists) file.delete();
    },
  },
});

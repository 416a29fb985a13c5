import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { FileStore } from '@platform/files';
import type { Printing } from '@platform/printing';

export const nativePrinting = (files: Pick<FileStore, 'copyIn'>): Printing => ({
  printer: {
    async toPdf(html, { widthPt, heightPt, marginPt }, path) {
      const { uri } = await printToFileAsync({
        html,
        width: widthPt,
        height: heightPt,
        // Android takes its margins from the page's CSS, and would follow the phone's text size.
        margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
        textZoom: 100,
      });
      await files.copyIn(uri, path).finally(() => new File(uri).delete());
      return true;
    },
  },
});

import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { UserError } from '@core/errors';
import type { FileStore } from '@platform/files';
import type { Printing } from '@platform/printing';

import { MOST_HTML_BYTES } from './webViewLimit';

const TOO_LARGE =
  'This report is too large to print on this phone. Select fewer features, then export those.';

export const nativePrinting = (files: Pick<FileStore, 'copyIn'>): Printing => ({
  printer: {
    async toPdf(html, { widthPt, heightPt, marginPt }, path) {
      if (Platform.OS === 'android' && new TextEncoder().encode(html).length > MOST_HTML_BYTES)
        throw new UserError(TOO_LARGE);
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

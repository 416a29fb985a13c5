import type { Platform } from '@platform/platform';

import { nativeCalendar } from './calendar';
import { nativeDevice } from './device';
import { createWebViewEngine } from './engine';
import { nativeFiles } from './files';
import { nativeKeyValue } from './keyValue';
import { nativeMedia } from './media';
import { NativeMapView } from './NativeMapView';
import { nativeOnlineMaps } from './onlineMaps';
import { nativePositioning } from './positioning';
import { nativePrinting } from './printing';
import { nativeServices } from './services';

export function createNativePlatform(): Platform {
  return {
    device: nativeDevice,
    calendar: nativeCalendar,
    files: nativeFiles,
    keyValue: nativeKeyValue,
    engineHost: createWebViewEngine(),
    MapView: NativeMapView,
    ...nativePositioning(),
    ...nativeMedia(),
    ...nativeServices(),
    ...nativeOnlineMaps(),
    ...nativePrinting(nativeFiles),
  };
}

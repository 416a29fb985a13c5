import type { Platform } from '@platform/platform';

import { createFrameEngine } from '../engine';
import { browserMedia } from '../media';
import { browserOnlineMaps } from '../onlineMaps';
import { browserPositioning } from '../positioning';
import { browserPrinting } from '../printing';
import { browserServices } from '../services';
import { BrowserMapView, loadMapWorker } from './BrowserMapView';
import { browserCalendar } from './calendar';
import { browserDevice } from './device';
import { createBrowserFiles } from './files';
import { browserKeyValue } from './keyValue';
import { startServiceWorker } from './serviceWorker';

export async function createBrowserPlatform(): Promise<Platform> {
  const [engineHost] = await Promise.all([
    createFrameEngine(),
    startServiceWorker(),
    loadMapWorker(),
  ]);
  return {
    device: browserDevice,
    calendar: browserCalendar,
    files: createBrowserFiles(),
    keyValue: browserKeyValue,
    engineHost,
    MapView: BrowserMapView,
    ...browserPositioning(),
    ...browserMedia(),
    ...browserServices(),
    ...browserOnlineMaps(),
    ...browserPrinting(),
  };
}

import { settingsSchema } from '@core/model/settings';
import type { Records } from '@data/storage/records';
import type { Locale } from '@platform/device';

import { openSaved } from './saved';

export const openSettings = (records: Records, locale: Locale) =>
  openSaved(records, 'settings', settingsSchema, {
    theme: 'system',
    units: locale.measurementSystem === 'us' ? 'imperial' : 'metric',
  });

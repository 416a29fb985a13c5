import { settingsSchema } from '@core/model/settings';
import type { Records } from '@data/storage/records';
import type { Locale } from '@platform/device';

import { openSaved } from './saved';

export function openSettings(records: Records, locale: Locale) {
  const units = locale.measurementSystem === 'us' ? 'imperial' : 'metric';
  return openSaved(records, 'settings', settingsSchema, settingsSchema.parse({ units }));
}

import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { Device, OutsideFile } from '@platform/device';
import type { EngineHost } from '@platform/engine';

import { watchKnob } from '../../../dev/browser/watchKnob';
import { memoryFiles } from '../memoryFiles';
import { memoryKeyValue } from '../memoryKeyValue';
import { testMedia } from './media';
import { testOnlineMaps } from './onlineMaps';
import { testPositioning } from './positioning';
import { testPrinting } from './printing';
import { testServices } from './services';

const noEngine: EngineHost = {
  View: () => null,
  encoding: 'binary',
  open() {
    throw new Error('The engine runs only in a browser');
  },
};

/**
 * A whole phone in memory, for `openApp`. To relaunch, make another from the first one's `files`
 * and `keyValue`.
 */
export function testPlatform({ files = memoryFiles(), keyValue = memoryKeyValue() } = {}) {
  const phone = createStore(() => ({
    connection: { online: true, wifi: true },
    foreground: true,
    picked: [] as OutsideFile[],
    shared: [] as string[],
  }));
  const share = async (what: string) =>
    phone.setState(({ shared }) => ({ shared: [...shared, what] }));
  const device: Device = {
    newId: () => randomUUID(),
    locale: () => ({ languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'metric' }),
    watchConnection: watchKnob(phone, ({ connection }) => connection),
    watchForeground: watchKnob(phone, ({ foreground }) => foreground),
    keepAwake: () => () => {},
    openSystemSettings: async () => {},
    copyText: share,
    buzz() {},
    pickFiles: async () => phone.getState().picked,
    onOpenWith: () => () => {},
    shareFile: share,
    shareText: share,
  };
  return {
    phone,
    device,
    files,
    keyValue,
    engineHost: noEngine,
    MapView: () => null,
    calendar: { View: () => null },
    ...testPositioning(),
    ...testMedia(files),
    ...testServices(),
    ...testOnlineMaps(),
    ...testPrinting(files),
  };
}

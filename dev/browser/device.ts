import { getLocales } from 'expo-localization';

import type { Device, OutsideFile } from '@platform/device';

import { watchKnob } from './watchKnob';
import { OPEN_WITH_CHANNEL, phone } from './phone';

const outside = (file: File): OutsideFile => ({
  uri: URL.createObjectURL(file),
  name: file.name,
  sizeBytes: file.size,
});

export const chooseFiles = (accept = '') =>
  new Promise<OutsideFile[]>((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple: true,
      hidden: true,
      accept,
    });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(outside));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const browserDevice: Device = {
  newId: () => crypto.randomUUID(),
  locale: () => getLocales()[0],
  watchConnection: watchKnob(phone, ({ network }) => ({
    online: network !== 'off',
    wifi: network === 'wifi',
  })),
  watchForeground(listener) {
    const report = () => listener(!document.hidden);
    report();
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
  keepAwake: () => () => {},
  openSystemSettings: async () =>
    alert('A phone opens its settings here. Set permissions in the panel.'),
  copyText: (text) => navigator.clipboard.writeText(text),
  buzz: () => {},
  pickFiles: () => chooseFiles(),
  onOpenWith(listener) {
    const channel = new BroadcastChannel(OPEN_WITH_CHANNEL);
    channel.onmessage = ({ data }: MessageEvent<File>) => listener(outside(data));
    return () => channel.close();
  },
  async shareFile(uri) {
    // A download does not pass through the service worker that serves the app's files.
    const href = URL.createObjectURL(await (await fetch(uri)).blob());
    const download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    Object.assign(document.createElement('a'), { href, download }).click();
  },
  shareText: async (text) => alert(`A phone shares this text:\n\n${text}`),
};

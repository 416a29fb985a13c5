import { addEventListener as watchNetwork } from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { AppState, Linking } from 'react-native';

import { nativeDevice as device } from './device';

let mockLastAddress: string | null = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLastAddress,
  clearInitialURL: () => (mockLastAddress = null),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 0 })) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));

test('each file from "Open with" is offered once, however often the screens are mounted', () => {
  const listen = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} } as any);
  const offered = [];
  const mount = () => device.onOpenWith((file) => offered.push(file));

  mockLastAddress = 'content://files/document/primary%3AMaps%2FRidge.pdf';
  mount();
  for (const url of ['backsight://map', 'file:///Documents/Inbox/Day%202.gpx']) {
    mockLastAddress = url;
    listen.mock.lastCall[1]({ url });
  }
  mount();
  expect(offered).toMatchObject([{ name: 'Ridge.pdf', sizeBytes: null }, { name: 'Day 2.gpx' }]);
});

test('the picker offers every type, copies nothing, and gives no files for a cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await device.pickFiles()).toEqual([]);
  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ type: '*/*', copyToCacheDirectory: false }),
  );
});

test('a network counts until it is known to lead nowhere', () => {
  const listener = jest.fn();
  device.watchConnection(listener);
  const [report] = jest.mocked<any>(watchNetwork).mock.lastCall;
  report({ type: 'cellular', isConnected: true, isInternetReachable: null });
  report({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(listener.mock.calls.flat()).toEqual([
    { online: true, wifi: false },
    { online: false, wifi: true },
  ]);
});

test('a launch for a fix is off screen, and the app under a prompt is on it', () => {
  const listener = jest.fn();
  AppState.currentState = 'background';
  device.watchForeground(listener);
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('inactive');
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createWebViewEngine } from '.';

const mockPost = jest.fn();
const mockDecide = jest.fn();

// The library's own JavaScript runs; only what is native is replaced.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: { postMessage: (_view, data) => mockPost(data) },
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: (allowed) => mockDecide(allowed),
}));
jest.mock('@assets/generated/engine.html', () => 1);
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///engine.html' }) }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { textSync: () => `page from ${uri}` };
  },
}));

const nativeView = () => screen.UNSAFE_root.findAll(({ props }) => props.messagingEnabled).at(-1);

test('mounts a sealed WebView only while a page is open, and carries strings both ways', async () => {
  const host = createWebViewEngine();
  const listener = { onPacket: jest.fn(), onGone: jest.fn() };
  render(<host.View />);
  expect(screen.toJSON()).toBeNull();

  const page = host.open(listener);
  await act(async () => {});
  expect(nativeView().props.newSource).toEqual({ html: 'page from file:///engine.html' });

  fireEvent(nativeView(), 'message', { nativeEvent: { data: '{"type":"ready"}' } });
  page.send('{"type":"run"}');
  expect([listener.onPacket.mock.calls, mockPost.mock.calls]).toEqual([
    [['{"type":"ready"}']],
    [['{"type":"run"}']],
  ]);

  for (const url of ['about:blank', 'https://example.com/', 'tel:1']) {
    nativeView().props.onShouldStartLoadWithRequest({ nativeEvent: { url } });
  }
  expect(mockDecide.mock.calls).toEqual([[true], [false], [false]]);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();

  nativeView().props.onContentProcessDidTerminate({});
  expect(listener.onGone).toHaveBeenCalledTimes(1);
  act(page.close);
  expect(screen.toJSON()).toBeNull();

  await act(async () => host.open(listener).close());
  expect(screen.toJSON()).toBeNull();
});

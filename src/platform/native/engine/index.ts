import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createElement, createRef } from 'react';
import { create } from 'zustand';

import type { EngineHost } from '@platform/engine';

import { HiddenPage, type HiddenPageProps } from './HiddenPage';

async function readPage(): Promise<string> {
  const asset = await Asset.fromModule(require('@assets/generated/engine.html')).downloadAsync();
  return new File(asset.localUri ?? asset.uri).textSync();
}

/** The engine in a hidden WebView, which exists only while a page is open. */
export function createWebViewEngine(): EngineHost {
  const useShown = create<{ page: (HiddenPageProps & { key: number }) | null }>(() => ({
    page: null,
  }));
  let opened = 0;

  return {
    encoding: 'string',
    View: function EngineView() {
      const { page } = useShown();
      return page && createElement(HiddenPage, page);
    },
    open(listener) {
      // A WebView whose process has died cannot be used again, so each page gets its own.
      const key = ++opened;
      const view: HiddenPageProps['view'] = createRef();
      let closed = false;
      readPage().then(
        (html) => closed || useShown.setState({ page: { key, source: { html }, view, listener } }),
        listener.onGone,
      );
      return {
        send: (packet) => view.current?.postMessage(packet as string),
        close() {
          closed = true;
          useShown.setState({ page: null });
        },
      };
    },
  };
}

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { chromium, type CDPSession } from '@playwright/test';
import { WebSocketServer, type WebSocket } from 'ws';

import type { Encoding, Packet, Piece } from '@core/engine/protocol';
import type { EngineHost } from '@platform/engine';

import { build } from '../assets/engine';
import { chromiumPath } from '../chromium';

const GENERATED = path.join(__dirname, '../../assets/generated');

/**
 * Packets over a WebSocket, since the DevTools protocol is too slow for a map's bytes. A string
 * is one frame; an array is a frame with its length, then a frame for each part. Both ends run
 * this function, so it uses nothing from outside itself.
 */
function carryPackets(socket: WebSocket, onPacket: (packet: Packet) => void) {
  let parts: Piece[] = [];
  let awaited = 0;
  socket.binaryType = 'arraybuffer';
  socket.addEventListener('message', ({ data }) => {
    if (awaited) {
      parts.push(typeof data === 'string' ? data : new Uint8Array(data as ArrayBuffer));
      if (--awaited === 0) onPacket(parts as Packet);
    } else if (/^\d/.test(data as string)) [parts, awaited] = [[], Number(data)];
    else onPacket(data as string);
  });
  return (packet: Packet) => {
    const frames = typeof packet === 'string' ? [packet] : [String(packet.length), ...packet];
    for (const frame of frames) socket.send(frame);
  };
}

/** Gives the page what react-native-webview does. It runs before the page's policy applies. */
const WEB_VIEW_SHIM = `
  const socket = new WebSocket('ws://' + location.host + location.pathname);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  const send = (${carryPackets})(socket, (data) =>
    document.dispatchEvent(new MessageEvent('message', { data })));
  window.ReactNativeWebView = {
    postMessage: (packet) => socket.readyState ? send(packet) : opened.then(() => send(packet)),
  };`;

export interface ChromiumEngines {
  /** The browser's DevTools session, for measuring. */
  devTools: CDPSession;
  /** `setUp` is a script that runs in each page before the engine's own. */
  host(encoding?: Encoding, setUp?: string): EngineHost;
  close(): Promise<void>;
}

/** Starts headless Chromium, to run the engine's page for commands, tests and benchmarks. */
export async function launchEngines(): Promise<ChromiumEngines> {
  await build(GENERATED);
  const html = await readFile(path.join(GENERATED, 'engine.html'));
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  const devTools = await browser.newBrowserCDPSession();
  const pages = new Map<string | undefined, { setUp: string; connect(socket: WebSocket): void }>();

  const server = createServer(({ url }, reply) => {
    const page = pages.get(url);
    if (!page) return void reply.writeHead(404).end();
    reply.setHeader('Content-Type', 'text/html; charset=utf-8');
    reply.write(`<!doctype html><script>{${WEB_VIEW_SHIM}${page.setUp}}</script>`);
    reply.end(html);
  });
  new WebSocketServer({ server }).on('connection', (socket, { url }) => {
    socket.on('error', () => socket.terminate());
    pages.get(url)?.connect(socket);
    if (!pages.delete(url)) socket.terminate();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const host = (encoding: Encoding = 'binary', setUp = ''): EngineHost => ({
    encoding,
    View: () => null,
    open({ onPacket, onGone }) {
      const secret = `/${randomUUID()}`;
      let send: ((packet: Packet) => void) | undefined;
      pages.set(secret, {
        setUp,
        connect: (socket) => (send = carryPackets(socket.on('close', onGone), onPacket)),
      });
      // Not as one of Playwright's pages, for which it would be sent a copy of every frame.
      const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}${secret}`;
      const opening = devTools.send('Target.createTarget', { url });
      opening.catch(onGone);
      return {
        send: (packet) => send?.(packet),
        close: () =>
          void opening.then((page) => devTools.send('Target.closeTarget', page)).catch(onGone),
      };
    },
  });

  return {
    devTools,
    host,
    async close() {
      await browser.close();
      server.close();
    },
  };
}

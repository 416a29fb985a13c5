import { fromByteArray } from 'base64-js';

import { bytesOf, pack, unpack } from '@core/engine/protocol';
import type { Encoding, HostMessage, Packet, PageMessage, Request } from '@core/engine/protocol';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(packet: Packet): void };
  }
}

interface Reply {
  size: number;
  pieces: Uint8Array[];
}
export type Ask = (request: Request, bytes?: Uint8Array) => Promise<Reply>;

/** The page's end of the protocol. It answers in the encoding that the host speaks. */
export function openBridge(onRun: (run: Extract<HostMessage, { type: 'run' }>) => void) {
  const waiting = new Map<number, (reply: Reply) => void>();
  let encoding: Encoding = 'string';
  let nextId = 0;

  function tell(message: PageMessage, bytes?: Uint8Array): void {
    const pieces = bytes ? [encoding === 'string' ? fromByteArray(bytes) : bytes] : [];
    const packet = pack(encoding, message, pieces);
    if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(packet);
    else window.parent.postMessage(packet, '*');
  }

  const ask: Ask = (request, bytes) =>
    new Promise((resolve) => {
      waiting.set(nextId, resolve);
      tell({ ...request, id: nextId++ }, bytes);
    });

  function hear({ data }: MessageEvent<Packet>): void {
    encoding = typeof data === 'string' ? 'string' : 'binary';
    const { message, pieces } = unpack<HostMessage>(data);
    if (message.type === 'run') return onRun(message);
    waiting.get(message.id)?.({ size: message.size ?? 0, pieces: pieces.map(bytesOf) });
    waiting.delete(message.id);
  }

  // Android dispatches on the document, without bubbling, and iOS on the window: capture gets both.
  window.addEventListener('message', hear, { capture: true });
  return { tell, ask };
}

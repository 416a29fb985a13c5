import type { Encoding, Packet } from '@core/engine/protocol';
import type { EngineHost } from '@platform/engine';

/** Runs the page in a sandboxed frame, which like the phone's WebView has no origin. */
export const frameHost = (html: string, encoding: Encoding): EngineHost => ({
  encoding,
  View: () => null,
  open(listener) {
    const frame = document.createElement('iframe');
    frame.sandbox.add('allow-scripts');
    frame.hidden = true;
    frame.srcdoc = html;
    const hear = ({ source, data }: MessageEvent<Packet>) => {
      if (source === frame.contentWindow) listener.onPacket(data);
    };
    window.addEventListener('message', hear);
    document.body.append(frame);
    return {
      send: (packet) => frame.contentWindow?.postMessage(packet, '*'),
      close() {
        window.removeEventListener('message', hear);
        frame.remove();
      },
    };
  },
});

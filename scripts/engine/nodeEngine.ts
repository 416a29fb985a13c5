import { createEngine, type Engine } from '@data/engine/client';
import type { EngineHost } from '@platform/engine';
import type { FileStore } from '@platform/files';

/** The app's engine client on a computer, which neither sleeps nor goes to the background. */
export const nodeEngine = (host: EngineHost, files: FileStore): Engine =>
  createEngine({
    host,
    files,
    device: {
      keepAwake: () => () => {},
      watchForeground(listener) {
        listener(true);
        return () => {};
      },
    },
  });

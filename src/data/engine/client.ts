import type { EngineJobs, JobName } from '@core/engine/protocol';
import { cancelled } from '@core/errors';
import type { Device } from '@platform/device';
import type { EngineHost } from '@platform/engine';
import type { FileStore } from '@platform/files';

import { serveJob } from './serve';
import { openSession, PageLost, type Session } from './session';

export interface RunOptions<Name extends JobName> {
  /** The FileStore path behind each of the job's file names. */
  paths: Record<EngineJobs[Name]['file'], string>;
  /** Called in order. The job waits for a promise, and fails with whatever is thrown. */
  onEvent?(event: EngineJobs[Name]['event']): void | Promise<void>;
  /** The job starts again on a new page: its events will repeat and its files be rewritten. */
  onRetry?(): void | Promise<void>;
  /** Rejects the run with an error named `AbortError`. */
  signal?: AbortSignal;
}

export interface Engine {
  /** Jobs run one at a time. Once the promise settles, the job touches no file. */
  run<Name extends JobName>(
    job: Name,
    input: EngineJobs[Name]['input'],
    options: RunOptions<Name>,
  ): Promise<EngineJobs[Name]['result']>;
  /** Loads the page ahead of a likely job, such as while a file is picked. It never rejects. */
  warmUp(): Promise<void>;
}

interface EngineParts {
  host: EngineHost;
  files: FileStore;
  device: Pick<Device, 'keepAwake' | 'watchForeground'>;
}

const IDLE_MS = 15_000;
const STALL_MS = 120_000;
const TICK_MS = 5_000;

export function createEngine({ host, files, device }: EngineParts): Engine {
  let session: Session | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let lastInLine: Promise<unknown> = Promise.resolve();
  let busy = false;

  function liveSession(): Session {
    if (!session || session.isClosed()) session = openSession(host);
    return session;
  }

  function releaseWhenIdle(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => busy || session?.close(), IDLE_MS);
    // Under Node, a command need not outlive its work for this.
    (idleTimer as { unref?(): void }).unref?.();
  }

  /** Counts ticks on screen and not the clock, so that time spent suspended is no stall. */
  function watchForStall(watched: Session): () => void {
    let onScreen = true;
    let silentMs = 0;
    const unwatch = device.watchForeground((now) => (onScreen = now));
    const timer = setInterval(() => {
      silentMs = watched.showedLife() || !onScreen ? 0 : silentMs + TICK_MS;
      if (silentMs >= STALL_MS) watched.close(new PageLost());
    }, TICK_MS);
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }

  async function attempt(job: JobName, input: unknown, options: RunOptions<JobName>) {
    if (options.signal?.aborted) throw cancelled();
    const onEvent = (event: unknown) => options.onEvent?.(event as EngineJobs[JobName]['event']);
    const page = liveSession();
    return page
      .run(job, input, serveJob(files, host.encoding, options.paths, onEvent))
      .finally(watchForStall(page));
  }

  async function runNow(job: JobName, input: unknown, options: RunOptions<JobName>) {
    const letSleep = device.keepAwake();
    busy = true;
    try {
      return await attempt(job, input, options);
    } catch (error) {
      if (!(error instanceof PageLost)) throw error;
      await options.onRetry?.();
      return await attempt(job, input, options);
    } finally {
      busy = false;
      letSleep();
      releaseWhenIdle();
    }
  }

  function run(job: JobName, input: unknown, options: RunOptions<JobName>): Promise<unknown> {
    const { signal } = options;
    return new Promise((resolve, reject) => {
      if (signal?.aborted) return reject(cancelled());
      let started = false;
      const abort = () => (started ? session?.close(cancelled()) : reject(cancelled()));
      signal?.addEventListener('abort', abort);
      lastInLine = lastInLine
        .then(() => {
          started = true;
          return runNow(job, input, options);
        })
        .finally(() => signal?.removeEventListener('abort', abort))
        .then(resolve, reject);
    });
  }

  return {
    run: run as Engine['run'],
    warmUp() {
      releaseWhenIdle();
      return liveSession().ready;
    },
  };
}

import { proxy, transfer, wrap, type Remote } from 'comlink';

import type { InputFile } from '@engine/job';
import { startWorker, wasmPart } from '@engine/page/parts';

import type { Work } from './worker';

export type Hand = Remote<Work>;

/** Each worker holds its own rows, and a phone ends a page that grows large, so there it has two. */
const defaultSize = () => Math.min(navigator.hardwareConcurrency, navigator.maxTouchPoints ? 2 : 4);

/** Runs `task` with workers that can read `file`. Ending them gives all their memory back. */
export async function withCrew<Result>(
  file: InputFile,
  size = defaultSize(),
  task: (crew: Hand[]) => Promise<Result>,
): Promise<Result> {
  const kernels = await wasmPart('kernels');
  const workers = Array.from({ length: size }, startWorker);
  const readRanges: InputFile['readRanges'] = async (ranges) => {
    const pieces = await file.readRanges(ranges);
    return transfer(
      pieces,
      pieces.map(({ buffer }) => buffer),
    );
  };
  try {
    return await new Promise((resolve, reject) => {
      const crew = workers.map((worker) => {
        worker.onerror = ({ message }) => reject(new Error(message || 'A worker did not start'));
        return wrap<Work>(worker);
      });
      for (const hand of crew) hand.start(kernels, proxy(readRanges)).catch(reject);
      task(crew).then(resolve, reject);
    });
  } finally {
    for (const worker of workers) worker.terminate();
  }
}

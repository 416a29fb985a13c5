import { toByteArray } from 'base64-js';

import { UserError } from '@core/errors';
import type { Bytes } from '@engine/job';

/** The WebAssembly modules that lie in the page, compressed, until a job needs one. */
export type WasmPart = 'kernels' | 'pdfium' | 'sqlite';

const NO_WASM =
  'Lockdown Mode is stopping Backsight from reading this file. In Settings, open Privacy & ' +
  'Security, Lockdown Mode, Configure Web Browsing, and exclude Backsight.';

const textOf = (id: string): string => document.getElementById(id)?.textContent ?? '';

async function compile(part: WasmPart): Promise<WebAssembly.Module> {
  if (typeof WebAssembly === 'undefined') throw new UserError(NO_WASM);
  const packed = new Response(toByteArray(textOf(part)) as Bytes).body;
  const unpacked = packed?.pipeThrough(new DecompressionStream('gzip'));
  return WebAssembly.compile(await new Response(unpacked).arrayBuffer());
}

const compiled: Partial<Record<WasmPart, Promise<WebAssembly.Module>>> = {};

/** Works on the page only; the module can be posted to workers. */
export const wasmPart = (part: WasmPart): Promise<WebAssembly.Module> =>
  (compiled[part] ??= compile(part));

let workerUrl: string | undefined;

/** A classic worker from a Blob, the one kind that runs on a page with no origin. */
export function startWorker(): Worker {
  workerUrl ??= URL.createObjectURL(new Blob([textOf('worker')], { type: 'text/javascript' }));
  return new Worker(workerUrl);
}

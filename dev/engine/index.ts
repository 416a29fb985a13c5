import { Asset } from 'expo-asset';

import type { Encoding } from '@core/engine/protocol';
import type { EngineHost } from '@platform/engine';

import { frameHost } from './frameHost';

/** The engine in the browser. The page is fetched now, so that imports work offline later. */
export async function createFrameEngine(encoding: Encoding = 'binary'): Promise<EngineHost> {
  const response = await fetch(Asset.fromModule(require('@assets/generated/engine.html')).uri);
  if (!response.ok) throw new Error(`The engine’s page did not load (${response.status}).`);
  return frameHost(await response.text(), encoding);
}

import { messageOf } from '@core/errors';

import { requireEmulators, startEmulators } from './emulators';
import { startPhotoFolder } from './folderPhotos';
import * as functions from './functions';
import { startInbox } from './inbox';
import { startInstance } from './instance';
import type { Stop } from './listen';
import { startMapServers } from './mapServers';
import { FUNCTIONS_URL } from './project';
import { seedAccounts } from './seeds/accounts';
import { seedMaps } from './seeds/maps';
import { devServer } from './server';
import { startStores } from './stores/start';

/** Starts the stand-ins, then each step. If one fails, what has started is stopped. */
async function startAll(...steps: (() => Promise<Stop | void>)[]): Promise<() => Promise<void>> {
  requireEmulators();
  const stops: (Stop | void)[] = [];
  const stopAll = async () => void (await Promise.all(stops.map((stop) => stop?.())));
  try {
    for (const start of [startInbox, startStores, startMapServers, startPhotoFolder, ...steps])
      stops.push(await start());
  } catch (error) {
    await stopAll();
    throw error;
  }
  return stopAll;
}

async function seed(): Promise<void> {
  // The emulator loads a function at its first request.
  const warm = Promise.all(Object.keys(functions).map((name) => fetch(`${FUNCTIONS_URL}/${name}`)));
  for (const seedArea of [seedAccounts, seedMaps]) await seedArea(devServer());
  await warm;
}

/** What the app in a browser talks to: all three emulators, the stand-ins and the seed data. */
export const startSeededBackEnd = () =>
  startAll(() => startEmulators(['auth', 'firestore', 'functions']), seed);

/** For server tests and benchmarks: no data, and the functions in this process. */
export const startEmptyBackEnd = () =>
  startAll(() => startEmulators(['auth', 'firestore']), startInstance);

/** For `npm run dev`, which goes on without the servers if they cannot start. */
export async function startBackEnd(): Promise<() => Promise<void>> {
  try {
    const stop = await startSeededBackEnd();
    console.log('\nThe emulators are ready. The dev panel lists the test logins.\n');
    return stop;
  } catch (error) {
    console.warn(`\n${messageOf(error)}\nThe app runs without sign-in, catalogue and search.\n`);
    return async () => {};
  }
}

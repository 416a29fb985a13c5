import type { Platform } from '@platform/platform';

import { openAccount } from './account';
import { createAccountDeletion } from './accountDeletion';
import { createAttributeTools } from './attributes';
import { openBackup } from './backup';
import { openBase } from './base';
import { openExchange } from './exchange';
import { openFieldData } from './fieldData';
import { openMaps } from './maps';
import { createImports } from './maps/imports';
import { openNavigation } from './navigation';
import { openOnline } from './online';
import { openOrganisation } from './organisation';
import { openPosition } from './position';
import { openTracking } from './tracking';

/** Adds the stores that `open` makes from the ones before them. */
const adding =
  <Needed, Made>(open: (stores: Needed) => Made | Promise<Made>) =>
  async <Stores extends Needed>(stores: Stores) => ({ ...stores, ...(await open(stores)) });

export const openApp = (platform: Platform) =>
  openBase(platform)
    .then(adding(openAccount))
    .then(adding(openPosition))
    .then(adding(openMaps))
    .then(adding(openFieldData))
    .then(adding(createAttributeTools))
    .then(adding(openTracking))
    .then(adding(openNavigation))
    .then(adding(openExchange))
    .then(adding(createImports))
    .then(adding(openBackup))
    .then(adding(openOnline))
    .then(adding(openOrganisation))
    .then(adding(createAccountDeletion));

export type App = Awaited<ReturnType<typeof openApp>>;

/**
 * Opens the stores at once, because a launch for a background fix mounts no screen. The returned
 * function gives the one app, and tries again if opening it failed.
 */
export function launchApp(platform: Platform): () => Promise<App> {
  let opening: Promise<App> | null = null;
  function open(): Promise<App> {
    if (!opening) {
      opening = openApp(platform);
      opening.catch(() => (opening = null));
    }
    return opening;
  }
  void open();
  return open;
}

import type { ItemName } from '@core/api/backup';
import { createDeletions } from '@data/backup/deletions';
import { serverPhotos } from '@data/backup/serverPhotos';
import type { AuthUser } from '@platform/auth';

import type { Stores } from './link';
import { adoptOwnerless, disown } from './ownership';
import { createRunner } from './runner';
import { openStandings, type Standing, standingOf } from './standings';
import { unsentOf } from './unsent';

/** Edits often come in runs. */
const SETTLE_MS = 3000;

export async function openBackup(stores: Stores) {
  const { platform, records, notices, connection, session, ownerId, api } = stores;
  const standings = await openStandings(records);
  const deletions = createDeletions(records, platform.device.newId);

  const saveStanding = (userId: string, change: Partial<Standing>) =>
    standings.save((state) => ({
      accounts: { ...state.accounts, [userId]: { ...standingOf(state, userId), ...change } },
    }));

  /** The account whose backup may use the network now. */
  function clearedUser(): string | null {
    const userId = ownerId();
    if (userId === null) return null;
    const { enabled, wifiOnly } = standingOf(standings.getState(), userId);
    const { online, wifi } = connection.getState();
    return enabled && online && (wifi || !wifiOnly) ? userId : null;
  }

  const { runSoon, halt, ...runner } = createRunner((run, signal) => {
    const userId = clearedUser();
    if (userId === null) return null;
    const as = { userId, signal };
    return {
      ...stores,
      ...run,
      as,
      deletions,
      photoStore: serverPhotos(api, platform.files, as),
      standing: () => standingOf(standings.getState(), userId),
      saveStanding: (change) => saveStanding(userId, change),
    };
  });
  const nudge = () => clearedUser() && runSoon(SETTLE_MS);

  let cleared = clearedUser();
  function followConditions(): void {
    if (cleared === clearedUser()) return;
    cleared = clearedUser();
    halt();
    void runner.runNow();
  }

  function noteChanges(
    changes: { kind: ItemName['kind'] | 'photo'; id: string; removed: boolean }[],
  ): void {
    const deleted = changes.flatMap(({ kind, id, removed }) =>
      removed && kind !== 'photo' ? { kind, id } : [],
    );
    if (deleted.length) void notices.attempt(() => noteDeletions(deleted));
    nudge();
  }

  /** Only its owner deletes from a backup, which ignores the deletion of what it never had. */
  async function noteDeletions(deleted: ItemName[]): Promise<void> {
    const deleter = ownerId();
    for (const [userId, standing] of Object.entries(standings.getState().accounts)) {
      if (!standing.revision && !standing.openPushId) continue;
      if (userId === deleter) await deletions.note(userId, deleted);
      else if (!standing.hasGaps) await saveStanding(userId, { hasGaps: true });
    }
  }

  /** An address has one account at a time, so an earlier one with it was deleted elsewhere. */
  async function welcome({ id, email }: AuthUser): Promise<void> {
    await saveStanding(id, { email });
    for (const [userId, standing] of Object.entries(standings.getState().accounts))
      if (userId !== id && email && standing.email === email) await disown(stores, userId);
    await adoptOwnerless(stores, id);
  }

  session.subscribe(({ user }, before) => {
    if (user && user.id !== before.user?.id) void notices.attempt(() => welcome(user));
  });
  for (const store of [session, connection, standings]) store.subscribe(followConditions);
  stores.fieldSync.onChange(noteChanges);
  stores.tracks.onChange(noteChanges);
  // A run may have stopped for the sake of the feature in the editor.
  stores.drafts.subscribe(({ draft }, before) => {
    if (!draft && before.draft?.isNew === false && runner.getState().failure) void runner.runNow();
  });
  platform.device.watchForeground((inFront) => inFront && nudge());

  const backup = {
    ...runner,
    standings,
    async choose(choice: Partial<Pick<Standing, 'enabled' | 'wifiOnly'>>): Promise<void> {
      const userId = ownerId();
      if (userId !== null) await saveStanding(userId, choice);
    },
    async countWaiting(userId: string) {
      const { layers, symbolSets, features, tracks } = await unsentOf(stores, userId);
      const photos = features.flatMap((feature) =>
        feature.photos.filter(({ remoteKey }) => !remoteKey),
      );
      return {
        layer: layers.length,
        feature: features.length,
        photo: photos.length,
        track: tracks.length,
        'symbol set': symbolSets.length,
      };
    },
  };
  return { backup };
}

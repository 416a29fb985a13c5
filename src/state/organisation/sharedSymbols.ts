import pLimit from 'p-limit';

import {
  downloadSymbol,
  publishShared,
  type SharedSet,
  uploadSymbol,
} from '@core/api/organisations';
import { symbolPath, type SymbolSet } from '@core/model/symbolSet';
import { SCRATCH } from '@platform/files';
import type { Account } from '@state/account';
import type { Base } from '@state/base';
import type { FieldData } from '@state/fieldData';

export type Stores = Base & Account & FieldData;

const AT_ONCE = 4;

/** A copy has an id of its own, so that removing it can never remove the admin's original. */
const copyIdOf = ({ id }: SharedSet) => `shared-${id}`.slice(0, 64);

export async function sendSymbolSet({ api, platform }: Stores, set: SymbolSet): Promise<void> {
  const { files } = platform;
  const { id: setId, name, symbols } = set;
  const { awaited } = await api.call(publishShared, {
    kind: 'symbolSet',
    id: setId,
    name,
    symbols,
  });
  await pLimit(AT_ONCE).map(awaited, async (symbolId) => {
    const path = symbolPath(symbolId);
    const bytes = await files.read(path, 0, (await files.size(path)) ?? 0);
    await api.call(uploadSymbol, { setId, symbolId }, { bytes });
  });
}

/** Makes the phone's copies of an organisation's sets match those that it has published. */
export async function takeSymbolSets(
  { api, platform, symbolSets }: Stores,
  organisationId: string,
  published: { set: SharedSet; ready: boolean }[],
): Promise<void> {
  const { files, device } = platform;
  const { sets } = symbolSets.getState();
  const wanted = published.filter(({ set }) => !sets.some(({ id }) => id === set.id));

  for (const { id, ownerId } of sets) {
    const withdrawn = ownerId === organisationId && !wanted.some(({ set }) => copyIdOf(set) === id);
    if (withdrawn) await symbolSets.remove(id);
  }
  for (const { set } of wanted.filter(({ ready }) => ready)) {
    await pLimit(AT_ONCE).map(set.symbols, async ({ id: symbolId }) => {
      // A symbol's picture never changes, and is moved into place only when it is whole.
      if ((await files.size(symbolPath(symbolId))) !== null) return;
      const arriving = `${SCRATCH}/${device.newId()}`;
      await files.write(arriving, await api.call(downloadSymbol, { setId: set.id, symbolId }));
      await files.move(arriving, symbolPath(symbolId));
    });
    const { name, symbols } = set;
    await symbolSets.keepCopy({ id: copyIdOf(set), ownerId: organisationId, name, symbols });
  }
}

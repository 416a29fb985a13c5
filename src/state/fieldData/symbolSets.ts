import { messageOf, UserError } from '@core/errors';
import { touched } from '@core/model/stamps';
import { MAX_SYMBOLS_IN_SET, symbolPath, type SymbolSet } from '@core/model/symbolSet';
import { nameFromFile, requireName } from '@core/text/names';
import { writeSymbol } from '@data/field/pictures';
import type { OutsideFile } from '@platform/device';
import { SCRATCH } from '@platform/files';
import type { Account } from '@state/account';
import type { Base } from '@state/base';

import type { Ledger } from './ledger';
import type { SymbolShelf } from './symbolShelf';

const MAX_IMAGE_MB = 30;

/** Sets of the user's own pictures. A lapsed plan still draws them, and can delete them. */
export function createSymbolSets(
  { platform, entitlement, ownerId }: Base & Account,
  { inTurn }: Ledger,
  shelf: SymbolShelf,
) {
  const { files, device } = platform;

  const update = (id: string, change: (set: SymbolSet) => Partial<SymbolSet>) =>
    inTurn(async () => {
      const set = shelf.find(id);
      if (!set) throw new UserError('This symbol set has been deleted.');
      await shelf.write([touched({ ...set, ...change(set) })]);
    });

  async function addImage(setId: string, { uri, name, sizeBytes }: OutsideFile): Promise<void> {
    if ((sizeBytes ?? 0) > MAX_IMAGE_MB * 1e6)
      throw new UserError(`A symbol’s picture can be up to ${MAX_IMAGE_MB} MB.`);
    const id = device.newId();
    const original = `${SCRATCH}/${id}`;
    try {
      await files.copyIn(uri, original);
      await writeSymbol(platform, files.uri(original), symbolPath(id));
      await update(setId, ({ symbols }) => {
        if (symbols.length >= MAX_SYMBOLS_IN_SET)
          throw new UserError(`A set holds ${MAX_SYMBOLS_IN_SET} symbols. Start another for more.`);
        return { symbols: [...symbols, { id, name: nameFromFile(name) }] };
      });
    } catch (error) {
      await shelf.removeFiles([id]);
      throw error;
    }
  }

  return {
    ...shelf.store,

    async create(name: string): Promise<SymbolSet> {
      entitlement.require('customSymbols');
      const blank = { id: device.newId(), ownerId: ownerId(), createdAt: Date.now(), updatedAt: 0 };
      const set = touched({ ...blank, name: requireName(name), symbols: [] });
      await inTurn(() => shelf.write([set]));
      return set;
    },

    /** Each becomes a symbol named after its file. One that fails does not stop the rest. */
    async addImages(setId: string, images: readonly OutsideFile[]): Promise<void> {
      entitlement.require('customSymbols');
      const failures: { name: string; error: unknown }[] = [];
      for (const image of images)
        await addImage(setId, image).catch((error: unknown) =>
          failures.push({ name: image.name, error }),
        );
      const [first, ...more] = failures;
      if (!first) return;
      const which = `“${first.name}” ${more.length ? `and ${more.length} more were` : 'was'}`;
      throw new UserError(`${which} not added. ${messageOf(first.error)}`);
    },

    /** Stores the copy of an organisation's set, whose pictures are in place. */
    keepCopy: (copy: Pick<SymbolSet, 'id' | 'ownerId' | 'name' | 'symbols'>) =>
      inTurn(() =>
        shelf.write([
          touched({ createdAt: Date.now(), updatedAt: 0, ...shelf.find(copy.id), ...copy }),
        ]),
      ),

    rename: (id: string, name: string) => update(id, () => ({ name: requireName(name) })),
    removeSymbol: (setId: string, symbolId: string) =>
      update(setId, ({ symbols }) => ({ symbols: symbols.filter(({ id }) => id !== symbolId) })),
    remove: (id: string) => inTurn(() => shelf.write([], [id])),
  };
}

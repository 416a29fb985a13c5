import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ReadInput } from '@core/engine/vectorJobs';
import { nameFromFile } from '@core/text/names';
import { FileRefused } from '@state/maps/questions';

import { readFile, type ScratchFile, type Unread } from './readFile';
import { openArchive, restoreArchive } from './restoreArchive';
import type { Sources } from './sources';
import type { ImportSummary } from './summary';
import type { Transfers } from './transfers';

type Answer = Omit<ReadInput, 'name'>;

export interface DataQuestion {
  fileName: string;
  asked: Extract<Unread, { outcome: 'needs-crs' | 'needs-columns' }>;
  /** Null gives the file up. */
  answer(answer: Answer | null): void;
}

export function createDataImport(stores: Sources, transfers: Transfers) {
  const store = createStore(() => ({
    question: null as DataQuestion | null,
    /** Files that are still to come. Their summaries are shown together. */
    pending: 0,
    summaries: [] as ImportSummary[],
  }));
  const inTurn = pLimit(1);

  const ask = (fileName: string, asked: DataQuestion['asked']) =>
    new Promise<Answer | null>((answer) =>
      store.setState({ question: { fileName, asked, answer } }),
    ).finally(() => store.setState({ question: null }));

  async function bringIn(file: ScratchFile, answers: Answer): Promise<void> {
    const result = await transfers.run(`Importing ${file.name}`, async (controls) => {
      const archive = await openArchive(stores.platform.files, file.path);
      return archive
        ? restoreArchive(stores, file.name, archive, controls)
        : readFile(stores, file, { name: nameFromFile(file.name), ...answers }, controls);
    });
    if (!result) return;
    if (!('outcome' in result))
      return store.setState(({ summaries }) => ({ summaries: [...summaries, result] }));
    if (result.outcome !== 'needs-crs' && result.outcome !== 'needs-columns')
      throw new FileRefused(result);
    const answer = await ask(file.name, result);
    if (answer) await bringIn(file, { ...answers, ...answer });
  }

  const count = (step: number) => store.setState(({ pending }) => ({ pending: pending + step }));

  return {
    ...store,
    /** Reads a scratch file that is not a map. The caller removes it and shows any failure. */
    importFile(file: ScratchFile): Promise<void> {
      count(1);
      return inTurn(() => bringIn(file, {})).finally(() => count(-1));
    },
    clearSummaries: () => store.setState({ summaries: [] }),
  };
}

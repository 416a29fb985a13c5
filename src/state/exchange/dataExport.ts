import { createStore } from 'zustand/vanilla';

import type { ExportFile } from './exportFile';
import type { Sources } from './sources';
import { describe, type ExportSubject, nameOf } from './subject';
import type { TransferControls, Transfers } from './transfers';
import { writeArchive } from './writeArchive';
import { type ExportChoice, writeFormat } from './writeFormat';
import { writeReport } from './writeReport';

/** Each export ends in the share sheet, and resolves with its file, or null if it was cancelled. */
export function createDataExport(stores: Sources, transfers: Transfers) {
  const { device, files } = stores.platform;
  /** A file that waits until the user has read its warnings. */
  const store = createStore(() => ({ held: null as ExportFile | null }));
  const dismiss = () => store.setState({ held: null });

  async function share({ path, mimeType }: ExportFile): Promise<void> {
    dismiss();
    await device.shareFile(files.uri(path), mimeType);
  }

  async function offer(
    title: string,
    write: (controls: TransferControls) => Promise<ExportFile | null>,
  ) {
    const file = await transfers.run(title, write);
    if (file?.warnings.length) store.setState({ held: file });
    else if (file) await share(file);
    return file;
  }

  return {
    ...store,
    share,
    dismiss,
    describe: (subject: ExportSubject) => describe(stores, subject),
    exportAs: (subject: ExportSubject, choice: ExportChoice) =>
      offer(`Exporting ${nameOf(stores, subject)}`, (controls) =>
        writeFormat(stores, subject, choice, controls),
      ),
    report: (subject: ExportSubject) =>
      offer('Making the report', (controls) => writeReport(stores, subject, controls)),
    exportAll: () => offer('Exporting all data', (controls) => writeArchive(stores, controls)),
  };
}

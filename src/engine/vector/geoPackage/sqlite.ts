import initSqlJs, { type Database } from 'sql.js';

import { wasmPart } from '@engine/page/parts';

export const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

export async function openDatabase(bytes?: Uint8Array): Promise<Database> {
  const module = await wasmPart('sqlite');
  const sqlite = await initSqlJs({
    instantiateWasm(imports, done) {
      void WebAssembly.instantiate(module, imports).then(done);
      return {};
    },
  });
  return new sqlite.Database(bytes);
}

import { wrap } from 'comlink';

import type { FileStore } from '@platform/files';

import type { OpfsFiles } from './files.worker';
import { FILES_URL } from './opfs';
import { phone, requireSpace } from './phone';

export function createBrowserFiles(): FileStore {
  const opfs = wrap<OpfsFiles>(new Worker('/files.worker.js'));
  const withSpace = () => {
    requireSpace();
    return opfs;
  };
  return {
    uri: (path) => location.origin + FILES_URL + path.split('/').map(encodeURIComponent).join('/'),
    size: (path) => opfs.size(path),
    read: (...args) => opfs.read(...args),
    readBase64: (...args) => opfs.readBase64(...args),
    write: async (...args) => withSpace().write(...args),
    append: async (...args) => withSpace().append(...args),
    appendBase64: async (...args) => withSpace().appendBase64(...args),
    copyIn: async (...args) => withSpace().copyIn(...args),
    patch: (...args) => opfs.patch(...args),
    move: (...args) => opfs.move(...args),
    remove: (path) => opfs.remove(path),
    list: (path) => opfs.list(path),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return phone.getState().storage === 'full' ? 0 : quota - usage;
    },
  };
}

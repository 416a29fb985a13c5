import type { Platform } from '@platform/platform';

const ORDER_KEY = 'erasePhone';

const isKept = (key: string) => key === 'settings' || key === ORDER_KEY;

/** Running stores would write their data back, so the erasing is left to a fresh launch. */
export async function orderErasing({ keyValue, restartApp }: Platform): Promise<void> {
  await keyValue.set(ORDER_KEY, 'ordered');
  await restartApp();
}

/** Call it before the stores read anything. The order goes last, so a kill only delays it. */
export async function eraseIfOrdered({ keyValue, files }: Platform): Promise<boolean> {
  if (!(await keyValue.get(ORDER_KEY))) return false;
  await keyValue.remove((await keyValue.keys()).filter((key) => !isKept(key)));
  for (const name of await files.list('')) {
    // Our own files are all in folders; on Android, libraries keep theirs loose beside them.
    if ((await files.list(name)).length) await files.remove(name);
  }
  await keyValue.remove([ORDER_KEY]);
  return true;
}

import type { Base } from '@state/base';

export type FieldData = Awaited<ReturnType<typeof openFieldData>>;

export async function openFieldData(_stores: Base) {
  return {};
}

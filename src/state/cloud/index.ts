import type { Base } from '@state/base';

export type Cloud = Awaited<ReturnType<typeof openCloud>>;

export async function openCloud(_stores: Base) {
  return {};
}

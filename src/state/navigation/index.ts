import type { Base } from '@state/base';

export type Navigation = Awaited<ReturnType<typeof openNavigation>>;

export async function openNavigation(_stores: Base) {
  return {};
}

import type { Base } from '@state/base';

export type Tracking = Awaited<ReturnType<typeof openTracking>>;

export async function openTracking(_stores: Base) {
  return {};
}

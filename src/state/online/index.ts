import type { Base } from '@state/base';
import type { Maps } from '@state/maps';

export type Online = Awaited<ReturnType<typeof openOnline>>;

export async function openOnline({ tiling }: Base & Maps) {
  return { downloads: { retry: tiling.prepare } };
}

import type { Media } from '@platform/media';

export const nativeMedia = (): Media => ({});

import type { Media } from '@platform/media';

export const browserMedia = (): Media => ({});

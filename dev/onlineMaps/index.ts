import type { OnlineMaps } from '@platform/onlineMaps';

export const browserOnlineMaps = (): OnlineMaps => ({});

import type { OnlineMaps } from '@platform/onlineMaps';

export const nativeOnlineMaps = (): OnlineMaps => ({});

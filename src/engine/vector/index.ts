import type { VectorJobs } from '@core/engine/vectorJobs';
import type { JobHandlers } from '@engine/job';

export const vectorJobs: JobHandlers<VectorJobs> = {
  readFeatures: async (...job) => (await import('./readFeatures')).readFeatures(...job),
  drawSheet: async (...job) => (await import('./drawSheet')).drawSheet(...job),
  writeGeoPackage: async (...job) => (await import('./geoPackage/write')).writeGeoPackage(...job),
};

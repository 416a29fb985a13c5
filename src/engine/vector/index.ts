import type { VectorJobs } from '@core/engine/vectorJobs';
import type { JobHandlers } from '@engine/job';

export const vectorJobs: JobHandlers<VectorJobs> = {};

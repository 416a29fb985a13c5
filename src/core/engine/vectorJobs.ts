export type VectorJobs = Record<never, never>;

import { originOf } from '../ports';

/** The emulators reach no real service for a project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-backsight';

export const FUNCTIONS_PATH = `/${PROJECT_ID}/us-central1`;
export const FUNCTIONS_URL = originOf('functions') + FUNCTIONS_PATH;

/** Tells tests and benchmarks how many documents a request read. */
export const READS_HEADER = 'X-Documents-Read';

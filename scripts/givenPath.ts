import path from 'node:path';

/** A path from the command line. npm runs scripts from the project's root, and tells where it was called. */
export const givenPath = (given: string) => path.resolve(process.env.INIT_CWD ?? '', given);

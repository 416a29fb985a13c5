import { GrpcStatus } from 'firebase-admin/firestore';

const LOST = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/** Awaits a `create` or a write with a precondition. False if another request got there first. */
export const wonRace = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    (error: { code: number }) => (LOST.includes(error.code) ? false : Promise.reject(error)),
  );

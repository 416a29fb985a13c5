import { GrpcStatus } from 'firebase-admin/firestore';

const LOST = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];
const MOST_ROUNDS = 10;

/** Awaits a `create` or a write with a precondition. False if another request got there first. */
export const wonRace = (write: Promise<unknown>): Promise<boolean> =>
  write.then(
    () => true,
    (error: { code: number }) => (LOST.includes(error.code) ? false : Promise.reject(error)),
  );

/** Repeats a read and its conditional write for as long as it answers false. */
export async function untilWon<Result>(attempt: () => Promise<Result | false>): Promise<Result> {
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const result = await attempt();
    if (result !== false) return result;
  }
  throw new Error('A write lost every race');
}

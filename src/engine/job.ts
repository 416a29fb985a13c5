import type { Job, Refusal } from '@core/engine/job';
import type { ByteRange } from '@core/engine/protocol';

export type Bytes = Uint8Array<ArrayBuffer>;

/** A file on the host. Reads may be of any length, and come back short at the end of the file. */
export interface InputFile {
  size: number;
  read(offset: number, length: number): Promise<Bytes>;
  /** Many small ranges cost as few messages as one large one. */
  readRanges(ranges: ByteRange[]): Promise<Bytes[]>;
}

/** A new, empty file on the host. */
export interface OutputFile {
  /** Takes a copy at once, and resolves when the host is ready for more. */
  append(bytes: Uint8Array): Promise<void>;
  /** Resolves when the file is whole on disk, with `header` written over its first bytes. */
  close(header?: Uint8Array): Promise<void>;
}

type AnyJob = Job<string, unknown, unknown, unknown>;
type FileName<J extends AnyJob> = J['file'] | `${J['file']}/${number}`;

/** All that a job can reach. When the host fails or cancels, it closes the page under the job. */
export interface JobContext<J extends AnyJob = AnyJob> {
  open(file: FileName<J>): Promise<InputFile>;
  create(file: FileName<J>): Promise<OutputFile>;
  /** Resolves when the host has dealt with the event, so awaiting it gives back-pressure. */
  emit(event: J['event']): Promise<void>;
}

export type JobHandler<J extends AnyJob = AnyJob> = (
  input: J['input'],
  context: JobContext<J>,
) => Promise<J['result']>;

export type JobHandlers<Jobs> = {
  [Name in keyof Jobs]: Jobs[Name] extends AnyJob ? JobHandler<Jobs[Name]> : never;
};

/** Thrown anywhere on the page, it ends the job with the refusal as its result. */
export class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** By name, because an error from a worker arrives without its class. */
export const isUserError = (error: unknown): error is Error =>
  error instanceof Error && error.name === 'UserError';

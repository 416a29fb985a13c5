import { toByteArray } from 'base64-js';

import type { MapJobs } from './mapJobs';
import type { PictureJobs } from './pictureJobs';
import type { VectorJobs } from './vectorJobs';

export interface EngineJobs extends MapJobs, PictureJobs, VectorJobs {}
export type JobName = keyof EngineJobs;

export type ByteRange = [offset: number, length: number];

/** The most bytes of a file that one message carries, which keeps the phone's heap flat. */
export const MESSAGE_BYTES = 512 * 1024;

/** What the page asks of the host. The host serves these in order and replies to each. */
export type Request =
  | { type: 'size'; file: string }
  | { type: 'read'; file: string; ranges: ByteRange[] }
  | { type: 'create'; file: string }
  | { type: 'append'; file: string }
  | { type: 'patch'; file: string; offset: number }
  | { type: 'event'; event: unknown };

export type PageMessage =
  | (Request & { id: number })
  | { type: 'ready' }
  | { type: 'done'; result: unknown }
  | { type: 'failed'; message: string; forUser: boolean };

export type HostMessage =
  { type: 'run'; job: JobName; input: unknown } | { type: 'reply'; id: number; size?: number };

/** Bytes that travel beside a message: as they are, or in base64 where only strings cross. */
export type Piece = Uint8Array | string;

export const bytesOf = (piece: Piece): Uint8Array =>
  typeof piece === 'string' ? toByteArray(piece) : piece;

export type Encoding = 'binary' | 'string';

/** A message in JSON and its pieces: as lines of one string, or as an array. */
export type Packet = string | [json: string, ...pieces: Piece[]];

export function pack(
  encoding: Encoding,
  message: PageMessage | HostMessage,
  pieces: Piece[] = [],
): Packet {
  const parts: Packet = [JSON.stringify(message), ...pieces];
  return encoding === 'string' ? parts.join('\n') : parts;
}

export function unpack<Message extends PageMessage | HostMessage>(
  packet: Packet,
): { message: Message; pieces: Piece[] } {
  const [json, ...pieces] = typeof packet === 'string' ? packet.split('\n') : packet;
  return { message: JSON.parse(json ?? '') as Message, pieces };
}

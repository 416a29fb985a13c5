import { joinBytes } from '@engine/bytes';
import type { Bytes } from '@engine/job';

import type { TiffImage } from '../image';

/** A tile or a strip as it is stored. */
export interface Block {
  /** Its first bytes, which are usually all of them. */
  head: Bytes;
  complete: boolean;
  /** The next bytes; null after the last. */
  more(): Promise<Bytes | null>;
  rows: number;
  /** Only its first row will be taken. */
  glance: boolean;
}

/** Yields a block's rows in pieces of any length. A piece lasts until the decoder next runs. */
export type Decode = (block: Block) => AsyncGenerator<Uint8Array>;

export interface Decoder {
  decode: Decode;
  /** Set where each pixel comes out with another number of bands than is stored. */
  bands?: number;
}

export type OpenDecoder = (image: TiffImage, kernels: WebAssembly.Module) => Promise<Decoder>;

export async function* piecesOf(block: Block): AsyncGenerator<Bytes> {
  for (let piece: Bytes | null = block.head; piece; piece = await block.more()) yield piece;
}

export async function allOf(block: Block): Promise<Bytes> {
  const pieces = [];
  for await (const piece of piecesOf(block)) pieces.push(piece);
  return joinBytes(pieces);
}

/** About how much a codec unpacks before it hands it on. */
export const PIECE_BYTES = 1 << 20;

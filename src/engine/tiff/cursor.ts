import { damaged } from './errors';

/** Walks down one block after another as their codec unpacks them. */
export class Cursor {
  block = -1;
  private pieces?: AsyncGenerator<Uint8Array>;
  private kept = new Uint8Array();
  private piece: Uint8Array = this.kept;
  /** Where `piece` starts among the block's unpacked bytes. */
  private at = 0;

  constructor(private readonly rowBytes: number) {}

  open(block: number, pieces: AsyncGenerator<Uint8Array>): void {
    [this.block, this.pieces, this.piece, this.at] = [block, pieces, this.kept.subarray(0, 0), 0];
  }

  canReach(block: number, row: number): boolean {
    return this.block === block && this.at <= row * this.rowBytes;
  }

  /** Copies rows of the block into `into`, `stride` bytes apart. */
  async copy(rows: number[], into: Uint8Array, stride: number): Promise<void> {
    const { rowBytes } = this;
    for (let index = 0, done = 0; index < rows.length;) {
      const from = rows[index]! * rowBytes + done - this.at;
      const part = this.piece.subarray(from, from + rowBytes - done);
      into.set(part, index * stride + done);
      done += part.length;
      if (done === rowBytes) {
        index++;
        done = 0;
        continue;
      }
      this.at += this.piece.length;
      const next = await this.pieces!.next();
      if (next.done) throw damaged('picture');
      this.piece = next.value;
    }
  }

  /** Takes its own copy of what is unpacked from `row` on, before the decoder overwrites it. */
  keepFrom(row: number): void {
    const rest = this.piece.subarray(row * this.rowBytes - this.at);
    this.at = row * this.rowBytes;
    this.piece = rest;
    if (rest.buffer === this.kept.buffer) return;
    if (this.kept.length < rest.length) this.kept = new Uint8Array(rest.length);
    this.kept.set(rest);
    this.piece = this.kept.subarray(0, rest.length);
  }
}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Writes numbers one after another, little-endian unless named otherwise. */
export class Packer {
  readonly bytes: Uint8Array;
  private readonly view: DataView;
  private at = 0;

  constructor(length: number) {
    this.bytes = new Uint8Array(length);
    this.view = viewOf(this.bytes);
  }

  skip(length: number): this {
    this.at += length;
    return this;
  }

  byte(value: number): this {
    this.view.setUint8(this.at, value);
    return this.skip(1);
  }

  int16(value: number): this {
    this.view.setUint16(this.at, value, true);
    return this.skip(2);
  }

  int32(value: number): this {
    this.view.setInt32(this.at, value, true);
    return this.skip(4);
  }

  bigEndian32(value: number): this {
    this.view.setInt32(this.at, value);
    return this.skip(4);
  }

  double(value: number): this {
    this.view.setFloat64(this.at, value, true);
    return this.skip(8);
  }

  /** The bytes, padded with zeros to `width`. */
  field(bytes: Uint8Array, width: number): this {
    this.bytes.set(bytes, this.at);
    return this.skip(width);
  }
}

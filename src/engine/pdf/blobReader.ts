declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

const BLOCK_BYTES = 1 << 20;
const KEPT_BLOCKS = 12;

/**
 * Reads a Blob without waiting, in a worker. PDFium asks for 512 bytes at a time and each real read
 * is a trip to another process, so recent blocks are kept.
 */
export function blobReader(blob: Blob): (offset: number, into: Uint8Array) => void {
  const reader = new FileReaderSync();
  const recent = new Map<number, Uint8Array>();

  function blockAt(start: number) {
    const block =
      recent.get(start) ??
      new Uint8Array(reader.readAsArrayBuffer(blob.slice(start, start + BLOCK_BYTES)));
    recent.delete(start);
    recent.set(start, block);
    if (recent.size > KEPT_BLOCKS) recent.delete(recent.keys().next().value!);
    return block;
  }

  return (offset, into) => {
    const end = offset + into.length;
    for (let start = offset - (offset % BLOCK_BYTES); start < end; start += BLOCK_BYTES) {
      const from = Math.max(offset, start);
      into.set(blockAt(start).subarray(from - start, end - start), from - offset);
    }
  };
}

const [CLEAR, END, FULL] = [256, 257, 4094];

/** TIFF's LZW, written the plain way. */
export function encodeLzw(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const out: number[] = [];
  const table = new Map<number, number>();
  let [pending, pendingBits, next] = [0, 0, END + 1];
  function put(code: number): void {
    const width = 32 - Math.clz32(next);
    pending = (pending << width) | code;
    for (pendingBits += width; pendingBits >= 8; pendingBits -= 8)
      out.push(pending >> (pendingBits - 8));
  }

  put(CLEAR);
  let prefix = bytes[0]!;
  for (const byte of bytes.subarray(1)) {
    const known = table.get(prefix * 256 + byte);
    if (known === undefined) {
      put(prefix);
      table.set(prefix * 256 + byte, next++);
    }
    prefix = known ?? byte;
    if (next < FULL) continue;
    put(CLEAR);
    table.clear();
    next = END + 1;
  }
  put(prefix);
  next++;
  put(END);
  return Uint8Array.from([...out, pending << (8 - pendingBits)]);
}

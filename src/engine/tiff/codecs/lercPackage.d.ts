declare module 'lerc' {
  const Lerc: {
    decode(
      input: ArrayBufferLike,
      options: { returnPixelInterleavedDims: boolean },
    ): { width: number; height: number; pixels: [ArrayLike<number>]; mask: Uint8Array | null };
  };
  export default Lerc;
}

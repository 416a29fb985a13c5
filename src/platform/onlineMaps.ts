export interface GoogleTileAccess {
  origin: string;
  key: string;
  /** What tells Google which app is asking, for a key that is restricted to it. */
  headers: Record<string, string>;
}

export interface OnlineMaps {
  /** Null where no key is configured. */
  googleTileAccess(): GoogleTileAccess | null;
  /** Readies the map view for tiles from the network: it sends Google's headers and stores no tile. */
  prepareOnlineTiles(): Promise<void>;
  /** Native, because a checksum in JavaScript would take longer than the download. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

import type { ComponentType } from 'react';

import type { Encoding, Packet } from '@core/engine/protocol';

export interface PageListener {
  onPacket(packet: Packet): void;
  /** The system ended the page, or it could not be loaded. */
  onGone(): void;
}

export interface EnginePage {
  /** Only after the page's first packet. */
  send(packet: Packet): void;
  /** Ends the page and its workers at once. */
  close(): void;
}

/** Runs the import engine's page out of sight, with no network and no file access. */
export interface EngineHost {
  /** Mounted once at the app's root. It draws nothing until a page is open. */
  View: ComponentType;
  encoding: Encoding;
  /** Loads a fresh page. At most one is open at a time. */
  open(listener: PageListener): EnginePage;
}

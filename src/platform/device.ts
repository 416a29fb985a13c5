export type Unsubscribe = () => void;

/** Calls the listener with the present value as soon as it is known, then at each change. */
export type Watch<Value> = (listener: (value: Value) => void) => Unsubscribe;

export interface Connection {
  online: boolean;
  wifi: boolean;
}

/** A file outside the app's store. Its address may stop working, so copy it in promptly. */
export interface OutsideFile {
  uri: string;
  name: string;
  sizeBytes: number | null;
}

export interface Locale {
  languageTag: string;
  regionCode: string | null;
  measurementSystem: 'metric' | 'us' | 'uk' | null;
}

/** The small services of the phone that every part of the app uses. */
export interface Device {
  newId(): string;
  locale(): Locale;
  watchConnection: Watch<Connection>;
  /** True while the app is on screen. */
  watchForeground: Watch<boolean>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  /** A short vibration that confirms an action through gloves. */
  buzz(): void;
  /** Opens the system's file picker; none come back when the user cancels. */
  pickFiles(): Promise<OutsideFile[]>;
  /** Files that other apps hand over with "Open with", the one that launched the app included. */
  onOpenWith(listener: (file: OutsideFile) => void): Unsubscribe;
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

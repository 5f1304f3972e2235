export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
}

export interface IdGenerator {
  createUuid: () => string;
  /** A random u32 other than 0. */
  createRecordingId: () => number;
}

export interface Logger {
  logError: (message: string, error: unknown) => void;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (entries: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

/** Paths are relative to the document directory. Every method throws on an I/O error. */
export interface FileStore {
  /** 0 for a missing file. */
  getSize: (path: string) => number;
  /** Empty for a missing file. */
  readBytes: (path: string) => Promise<Uint8Array>;
  /** Creates the file and its directories if needed. `offset` is at most the file size. */
  writeBytes: (path: string, offset: number, bytes: Uint8Array) => void;
  /** No effect on a missing file. */
  deleteFile: (path: string) => void;
  /** Recursive. No effect on a missing directory. */
  deleteDirectory: (path: string) => void;
}

export interface Sharing {
  /** Opens the share sheet for a `FileStore` path. */
  shareFile: (path: string, fileType: 'zip' | 'csv') => Promise<void>;
}

export interface Network {
  getIsOnline: () => Promise<boolean>;
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  onForeground: (listener: () => void) => Unsubscribe;
}

export interface Haptics {
  playFeedback: (feedback: 'targetMet' | 'limitExceeded') => void;
}

export interface KeepAwake {
  /** The screen stays on until every returned function has been called. */
  acquireLock: () => () => void;
}

export interface BackgroundExecution {
  /** While enabled, Bluetooth callbacks keep running with the phone locked. */
  setEnabled: (isEnabled: boolean) => void;
}

export interface SystemSettings {
  openSettings: (page: 'app' | 'bluetooth' | 'location') => void;
}

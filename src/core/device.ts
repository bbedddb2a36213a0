export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clipboard {
  /** Resolves to an empty string when the clipboard is empty or access is refused. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

interface SharedFile {
  name: string;
  mediaType: string;
  content: Uint8Array;
}

export interface Sharing {
  /** Resolves to `copied` where there is no share sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
}

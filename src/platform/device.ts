export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface CrashReporter {
  recordError(error: unknown): void;
}

export type HapticEffect = 'light' | 'strong';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareSheet {
  shareUrl(url: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The unhashed nonce; the identity token contains its SHA-256. */
  nonce: string;
  /** Apple supplies the name on the first authorization only. */
  fullName: string | null;
}

export interface AppleSignIn {
  isAvailable: boolean;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

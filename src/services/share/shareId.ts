const SHARE_ID_LENGTH = 12;

/** 64 characters, which divides 256, so that each is equally likely. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

/** Returns a URL-safe id with 72 random bits. */
export function createShareId(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return Array.from(getRandomBytes(SHARE_ID_LENGTH), byte => ALPHABET[byte % ALPHABET.length]).join(
    '',
  );
}

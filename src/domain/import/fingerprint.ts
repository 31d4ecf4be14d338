import type { ImportRow } from './types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/**
 * Identifies a file by its copies, so that it is recognized after being renamed, sorted or saved
 * in another way. A guessed printing changes with prices, so the hash uses its name.
 */
export function computeFingerprint(rows: readonly ImportRow[]): string {
  let hashSum = 0;
  let copyCount = 0;
  for (const {
    printing,
    isPrintingCertain,
    reference,
    condition,
    language,
    finish,
    quantity,
  } of rows) {
    const identity = isPrintingCertain ? printing?.cardId : reference.name.toLowerCase();
    const hash = hashText(`${identity}${finish}${condition}${language}`);
    hashSum = (hashSum + Math.imul(hash, quantity)) >>> 0;
    copyCount += quantity;
  }
  return `${copyCount}-${hashSum.toString(16)}`;
}

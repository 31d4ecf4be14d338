import type { SecureStore } from '../../platform/device';

const TOKEN_KEY = 'session';

export interface StoredToken {
  token: string;
  userId: string;
  /** Device time at which the token was received. */
  receivedAt: number;
}

export async function readToken(store: SecureStore): Promise<StoredToken | null> {
  const json = await store.getItem(TOKEN_KEY);
  return json === null ? null : (JSON.parse(json) as StoredToken);
}

export function writeToken(store: SecureStore, token: StoredToken): Promise<void> {
  return store.setItem(TOKEN_KEY, JSON.stringify(token));
}

export function removeToken(store: SecureStore): Promise<void> {
  return store.removeItem(TOKEN_KEY);
}

import { useSyncExternalStore } from 'react';
import type { StateStore } from '../services/stateStore';

export function useStore<State>(store: StateStore<State>): State {
  return useSyncExternalStore(store.subscribe, store.getState);
}

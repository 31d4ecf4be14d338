/** Observable state in the shape that React's `useSyncExternalStore` takes. */
export interface StateStore<State> {
  getState(): State;
  /** Calls `listener` after each change. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

interface WritableStateStore<State> extends StateStore<State> {
  setState(state: State): void;
}

export function createStateStore<State>(initialState: State): WritableStateStore<State> {
  let currentState = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => currentState,
    setState(state) {
      currentState = state;
      [...listeners].forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

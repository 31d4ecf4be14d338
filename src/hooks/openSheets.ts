import { useEffect } from 'react';
import { createStateStore } from '../services/stateStore';
import { useStore } from './useStore';

const openSheetCount = createStateStore(0);

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterOpenSheet(): void {
  useEffect(() => {
    openSheetCount.setState(openSheetCount.getState() + 1);
    return () => openSheetCount.setState(openSheetCount.getState() - 1);
  }, []);
}

export function useIsSheetOpen(): boolean {
  return useStore(openSheetCount) > 0;
}

import { useRef, useState } from 'react';
import { usePlatform } from '../context/PlatformContext';
import type { ProgressCallback } from '../domain/import/types';
import { getUserMessage } from '../domain/UserError';
import { reportUnexpectedError } from '../services/reportUnexpectedError';
import { yieldToEventLoop } from '../services/yieldToEventLoop';

export interface ProgressTask {
  /** From 0 to 1 while the task runs, else null. */
  progress: number | null;
  /** The failure of the last run. */
  errorMessage: string | null;
  /** Runs `task`. Resolves to null when it fails or is cancelled. */
  runTask<Result>(task: (onProgress: ProgressCallback) => Promise<Result>): Promise<Result | null>;
  /** Makes the task's next progress report throw, which rolls its transaction back. */
  cancelTask(): void;
}

class CancellationError extends Error {}

/** Tracks a long task and lets the UI render between its batches. */
export function useProgressTask(fallbackMessage: string): ProgressTask {
  const { crashReporter } = usePlatform();
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const status = useRef<'idle' | 'running' | 'cancelled'>('idle');

  async function reportProgress(fraction: number): Promise<void> {
    setProgress(fraction);
    await yieldToEventLoop();
    if (status.current === 'cancelled') {
      throw new CancellationError();
    }
  }

  return {
    progress,
    errorMessage,
    async runTask(task) {
      if (status.current !== 'idle') {
        return null;
      }
      status.current = 'running';
      setErrorMessage(null);
      try {
        await reportProgress(0);
        return await task(reportProgress);
      } catch (error) {
        if (!(error instanceof CancellationError)) {
          setErrorMessage(getUserMessage(error, fallbackMessage));
          reportUnexpectedError(crashReporter, error);
        }
        return null;
      } finally {
        status.current = 'idle';
        setProgress(null);
      }
    },
    cancelTask() {
      if (status.current === 'running') {
        status.current = 'cancelled';
      }
    },
  };
}

import type { CrashReporter } from '../../platform/device';
import { ApiError } from './ApiError';

/** Reports an error of background work, unless it is a failed request, which is expected. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ApiError)) {
    crashReporter.recordError(error);
  }
}

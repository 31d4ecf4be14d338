import { UserError } from '../domain/UserError';
import type { CrashReporter } from '../platform/device';

/** Reports `error` unless it is a `UserError`, such as a failed request or a refused edit. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof UserError)) {
    crashReporter.recordError(error);
  }
}

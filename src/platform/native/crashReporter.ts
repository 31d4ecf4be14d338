import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../device';
import { redactError } from './redactError';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

declare const HermesInternal: HermesRuntime;

/** Reports to Crashlytics in a release build that contains the Firebase configuration file. */
export function createCrashReporter(): CrashReporter {
  if (__DEV__) {
    return { recordError: error => ErrorUtils.getGlobalHandler()(error, false) };
  }
  if (getApps().length === 0) {
    return { recordError: () => undefined };
  }
  // `getCrashlytics` installs a global handler that uploads messages verbatim, so it is wrapped.
  const crashlytics = getCrashlytics();
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));
  const reportError = (error: unknown): void => recordError(crashlytics, redactError(error));
  // The library's own tracker observes the Promise polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
  return { recordError: reportError };
}

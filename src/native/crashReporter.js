import { getApps } from '@react-native-firebase/app';
import {
  deleteUnsentReports,
  getCrashlytics,
  recordError,
  setCrashlyticsCollectionEnabled,
  setUserId,
} from '@react-native-firebase/crashlytics';

import { scrubError } from './scrubError';

const INERT_REPORTER = { setUserId() {}, setEnabled() {}, recordError() {} };

function captureUncaughtErrors(reporter) {
  // This wraps the handler that getCrashlytics() installed, and React Native's behind it, whose
  // native exception Crashlytics also records. Both receive the scrubbed error.
  const handleError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => handleError(scrubError(error), isFatal));

  // Crashlytics tracks rejections of the `promise` package, which Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => reporter.recordError(error),
  });
}

export function createCrashReporter() {
  // There is no Firebase app in a build without Firebase's configuration files.
  if (getApps().length === 0) {
    return INERT_REPORTER;
  }

  const crashlytics = getCrashlytics();
  let currentUserId = null;

  const reporter = {
    setUserId(userId) {
      currentUserId = userId;
      setUserId(crashlytics, userId ?? '');
    },

    // The native module ignores setUserId while collection is disabled, hence the order of calls.
    setEnabled(isEnabled) {
      if (isEnabled) {
        setCrashlyticsCollectionEnabled(crashlytics, true);
        setUserId(crashlytics, currentUserId ?? '');
      } else {
        setUserId(crashlytics, '');
        setCrashlyticsCollectionEnabled(crashlytics, false);
        // The SDK stores native crashes while disabled and would send them once enabled again.
        deleteUnsentReports(crashlytics);
      }
    },

    recordError(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        recordError(crashlytics, scrubError(error));
      }
    },
  };

  // A debug build sends no reports, and LogBox needs the original errors.
  if (!__DEV__) {
    captureUncaughtErrors(reporter);
  }
  return reporter;
}

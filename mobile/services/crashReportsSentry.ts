import { init, type ReactNativeOptions } from '@sentry/react-native';
import { scrubEvent } from './crashReportsScrub';

export { captureException } from '@sentry/react-native';

/** The native SDKs' own reports skip `beforeSend` and can quote a field's text. They only store and send ours. */
const NO_NATIVE_REPORTS = {
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
} satisfies ReactNativeOptions;

const NOTHING_BUT_ERRORS = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  sendClientReports: false,
} satisfies ReactNativeOptions;

export function startSentry(dsn: string, signedInId: () => string | undefined): void {
  init({ dsn, ...NO_NATIVE_REPORTS, ...NOTHING_BUT_ERRORS, beforeSend: (event) => scrubEvent(event, signedInId()) });
}

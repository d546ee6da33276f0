import { store } from '@/store';
import type * as Reporting from './crashReportsSentry';

let reporting: typeof Reporting | undefined;

// Both values are fixed when the app is bundled, so a build without a DSN holds none of Sentry's JavaScript.
if (process.env.EXPO_PUBLIC_SENTRY_DSN && process.env.EXPO_OS !== 'web') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  reporting = require('./crashReportsSentry') as typeof Reporting;
  reporting.startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN, () => store.getState().session.user?.id);
}

/** For an error that React caught. Sentry sees uncaught ones by itself. */
export function reportCrash(error: unknown): void {
  reporting?.captureException(error);
}

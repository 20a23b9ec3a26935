import { captureException, init } from '@sentry/react-native';
import { currentAccountId } from '../session/store';

const NEEDED_INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe', 'RewriteFrames'];

/** Reports carry the error and the member's id: no address, device, breadcrumbs or typed text. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    // The native SDKs send reports of their own, which `beforeSend` cannot trim.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => NEEDED_INTEGRATIONS.includes(name)),
    beforeSend: ({ type, event_id, timestamp, level, platform, exception }) => ({
      ...{ type, event_id, timestamp, level, platform, exception },
      user: { id: currentAccountId() },
    }),
  });
  return (error) => void captureException(error);
}

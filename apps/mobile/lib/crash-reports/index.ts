import { instanceRoutes } from '@rung/shared/instance';
import { useEffect } from 'react';
import { onFailedCall, Refusal, useRead, type FailedCall } from '../api';

let report: ((error: unknown) => void) | undefined;

/** For an error that the app caught and could not put right. Without a DSN it goes nowhere. */
export function reportCrash(error: unknown): void {
  report?.(error);
}

/** A 4xx is the server applying a rule, and no fault. The server's own message may quote the member, so it stays here. */
function reportFailedCall({ method, path, error }: FailedCall): void {
  if (error instanceof Refusal && error.status < 500) return;
  reportCrash(
    new Error(`${method} ${path} failed: ${error instanceof Refusal ? error.status : 'no answer'}`),
  );
}

/** Loads Sentry, which is large, only once the server has named a DSN. */
export function useCrashReports(): void {
  const dsn = useRead(instanceRoutes.about).data?.sentryDsn;
  useEffect(() => {
    if (!dsn) return;
    import('./sentry').then(
      ({ startSentry }) => (report ??= startSentry(dsn)),
      () => undefined,
    );
    return onFailedCall(reportFailedCall);
  }, [dsn]);
}

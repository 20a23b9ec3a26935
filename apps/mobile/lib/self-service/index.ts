import type { RouteOutput } from '@rung/shared/core';
import { instanceRoutes } from '@rung/shared/instance';
import { mailRoutes, type MailKind, type MailSettings } from '@rung/shared/mail';
import { call, invalidate, toastFailure, updateCached, useRead, type Read } from '../api';

export function useInstance(): Read<RouteOutput<typeof instanceRoutes.about>> {
  return useRead(instanceRoutes.about);
}

export function useMailSettings(): Read<MailSettings> {
  return useRead(mailRoutes.settings);
}

/** Shows at once, and goes back to what the server has if saving fails. */
export function muteMail(muted: MailKind[]): void {
  updateCached(mailRoutes.settings, (settings) => ({ ...settings, muted }));
  call(mailRoutes.mute, { body: { muted } }).catch((error: unknown) => {
    toastFailure(error);
    return invalidate([mailRoutes.settings.path]);
  });
}

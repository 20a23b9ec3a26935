import { accountRoutes } from '@rung/shared/accounts';
import { counted } from '@rung/shared/core';
import { memberRoutes, type Audience } from '@rung/shared/profiles';
import { adoptSession, call, endSession, invalidate, toastFailure } from '../api';
import { eraseCache } from '../api/stored-cache';
import { askToConfirm } from '../feedback';
import { sweepPickedFiles } from '../files/sweep';
import { useOutboxItems } from '../outbox';
import { deviceStore } from '../storage';
import { refreshTokenStore } from './refresh-token';
import { currentAccountId, updateMember, useSession } from './store';

interface Credentials {
  email: string;
  password: string;
}

export async function signIn(credentials: Credentials): Promise<void> {
  const body = { ...credentials, cookie: refreshTokenStore.usesCookie };
  await adoptSession(await call(accountRoutes.signIn, { body }));
}

export async function signUp(credentials: Credentials): Promise<void> {
  const body = { ...credentials, cookie: refreshTokenStore.usesCookie };
  await adoptSession(await call(accountRoutes.signUp, { body }));
}

/** Warns about unsent work first. That work stays with the account, and goes when it next signs in here. */
export async function signOut(): Promise<void> {
  const unsent = useOutboxItems.getState().items.length;
  const confirmed =
    unsent === 0 ||
    (await askToConfirm({
      title: 'Sign out with unsent work?',
      message: `You have ${counted(unsent, 'item')} waiting to be sent. Nothing will go until you sign in again on this device.`,
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    }));
  if (!confirmed) return;
  const body = { refreshToken: await refreshTokenStore.read() };
  // Someone on a shared device must be able to leave even when the server cannot be told.
  await call(accountRoutes.signOut, { body }).catch(() => undefined);
  await leave();
}

async function leave(): Promise<void> {
  const accountId = currentAccountId();
  if (accountId) await eraseCache(accountId);
  await endSession();
}

/** After an account is deleted: ends the session and erases its drafts and queue from this device. */
export async function forgetAccount(): Promise<void> {
  const accountId = currentAccountId();
  await leave();
  const records = await deviceStore.list(`${accountId}/`);
  await Promise.all(records.map(([key]) => deviceStore.remove(key)));
  await sweepPickedFiles(0);
}

export async function switchAudience(audience: Audience): Promise<void> {
  const { member } = useSession.getState();
  if (!member) return;
  await updateMember({ ...member, audience });
  try {
    await call(memberRoutes.update, { body: { audience } });
    await invalidate(['/me']);
  } catch (error) {
    await updateMember(member);
    toastFailure(error);
  }
}

import { accountRoutes, type SignedIn } from '@rung/shared/accounts';
import { toast } from '../feedback';
import { refreshTokenStore } from '../session/refresh-token';
import { currentAccountId, storeSession, useSession } from '../session/store';
import { exclusively } from '../storage';
import { Refusal } from './errors';
import { exchangeJson } from './transport';
import { routeUrl } from './urls';

let refreshing: Promise<string> | undefined;

export function signedOutRefusal(): Refusal {
  return new Refusal(401, { code: 'signed_out', message: 'Sign in to continue.' });
}

export async function adoptSession({ accessToken, refreshToken, user }: SignedIn): Promise<void> {
  await refreshTokenStore.write(refreshToken);
  await storeSession({ member: user, accessToken });
}

export async function endSession(): Promise<void> {
  await storeSession({ member: null, accessToken: null });
  await refreshTokenStore.write(undefined);
}

async function tradeRefreshToken(): Promise<string> {
  const accountId = currentAccountId();
  const body = { refreshToken: await refreshTokenStore.read() };
  const exchange = { method: 'POST', url: routeUrl(accountRoutes.refresh), headers: {} };
  const session = (await exchangeJson(exchange, body).catch(async (error: unknown) => {
    // Only the server's own no ends a session. A lost reply leaves the old token good for another try.
    if (error instanceof Refusal && [401, 403].includes(error.status) && currentAccountId() === accountId) {
      await endSession();
      toast('Your session has ended. Sign in to continue.');
    }
    throw error;
  })) as SignedIn;
  if (currentAccountId() !== accountId) throw signedOutRefusal();
  await adoptSession(session);
  // Another tab may have signed in as someone else, who must not send this account's requests.
  if (session.user.id !== accountId) throw signedOutRefusal();
  return session.accessToken;
}

/** Gets a new access token. Everyone who asks meanwhile shares the one request. */
export function refreshSession(): Promise<string> {
  if (!currentAccountId()) return Promise.reject(signedOutRefusal());
  refreshing ??= exclusively('refresh', tradeRefreshToken).finally(() => (refreshing = undefined));
  return refreshing;
}

export async function currentAccessToken(): Promise<string> {
  return useSession.getState().accessToken ?? refreshSession();
}

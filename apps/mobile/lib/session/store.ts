import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OwnMember } from '@rung/shared/profiles';
import { create } from 'zustand';
import { tellOtherTabs } from '../storage';

const MEMBER_KEY = 'rung.member';

interface Session {
  member: OwnMember | null;
  /** Only ever in memory. After a start it is null until the first call refreshes it. */
  accessToken: string | null;
}

export const useSession = create<Session>(() => ({ member: null, accessToken: null }));

/** The signed-in member, for any screen behind sign-in. It follows `GET /me`, so invalidate `/me` to renew it. */
export function useMember(): OwnMember {
  const member = useSession((session) => session.member);
  if (!member) throw new Error('This screen needs a signed-in member.');
  return member;
}

export function currentAccountId(): string | undefined {
  return useSession.getState().member?.id;
}

/** The member is remembered on the device, so that the app opens signed in without a network. */
export async function storeSession(session: Session): Promise<void> {
  const accountChanged = session.member?.id !== currentAccountId();
  useSession.setState(session);
  await AsyncStorage.setItem(MEMBER_KEY, JSON.stringify(session.member));
  if (accountChanged) tellOtherTabs('session');
}

export async function updateMember(member: OwnMember): Promise<void> {
  if (member.id === currentAccountId()) await storeSession({ ...useSession.getState(), member });
}

export async function restoreSession(): Promise<void> {
  const member = JSON.parse((await AsyncStorage.getItem(MEMBER_KEY)) ?? 'null') as OwnMember | null;
  if (member?.id !== currentAccountId()) useSession.setState({ member, accessToken: null });
}

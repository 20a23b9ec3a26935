import { useSession } from '@/lib/session';
import { registerPaths, type ScreenDeclaration } from '@/lib/navigation';
import { SCREENS } from '../registry';

export type Stage = 'guest' | 'newcomer' | 'member';

export interface NamedScreen extends ScreenDeclaration<object> {
  name: string;
}

export const DECLARED_SCREENS = Object.entries(SCREENS).map(
  ([name, declared]) => ({ ...declared, name }) as NamedScreen,
);

registerPaths(Object.fromEntries(DECLARED_SCREENS.map(({ name, path }) => [name, path])));

export function screenNamed(name: string | undefined): NamedScreen | undefined {
  return DECLARED_SCREENS.find((declared) => declared.name === name);
}

export function isOpenTo(stage: Stage, { access }: NamedScreen): boolean {
  return access === 'anyone' || (access ?? 'member') === stage;
}

export function useStage(): Stage {
  return useSession(({ member }) => {
    if (!member) return 'guest';
    return member.onboarded ? 'member' : 'newcomer';
  });
}

import { readFileSync } from 'node:fs';
import { appLinks } from '@rung/shared/links';

export interface DeclaredScreen {
  name: string;
  path: string;
  title: string;
  access?: 'guest' | 'newcomer' | 'anyone';
}

const source = (module: string) =>
  readFileSync(new URL(`../../apps/mobile/app/${module}.ts`, import.meta.url), 'utf8');

function declared(declaration: string): DeclaredScreen {
  const [, name] = /^(\w+)/.exec(declaration) ?? [];
  const [, path, link] = /path: (?:'(.+?)'|appLinks\.(\w+))/.exec(declaration) ?? [];
  const [, , title] = /title: (['"])(.+?)\1/.exec(declaration) ?? [];
  const access = /access: '(\w+)'/.exec(declaration)?.[1] as DeclaredScreen['access'];
  return { name, path: path ?? appLinks[link], title, access };
}

/** Every screen in the app's registry. It is read as text, since importing it would load React Native. */
export const DECLARED_SCREENS = [...source('registry').matchAll(/from '(.+\/screens)'/g)].flatMap(
  ([, feature]) =>
    source(feature)
      .split(/(?=\b\w+: screen\()/)
      .slice(1)
      .map(declared),
);

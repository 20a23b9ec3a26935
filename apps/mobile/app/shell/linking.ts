import {
  getPathFromState,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '@/lib/api';
import { destinationOf, isTab, TABS_ROUTE, useArrivalPath, type Destination } from '@/lib/navigation';
import { DECLARED_SCREENS, isOpenTo, screenNamed, type NamedScreen, type Stage } from './declared-screens';

export const FIRST_SCREENS: Record<Stage, string> = {
  guest: 'SignIn',
  newcomer: 'Onboarding',
  member: TABS_ROUTE,
};

type State = PartialState<NavigationState>;

const pathsOf = (screens: NamedScreen[]): Record<string, string> =>
  Object.fromEntries(screens.map(({ name, path }) => [name, path]));

const config = {
  screens: {
    [TABS_ROUTE]: { screens: pathsOf(DECLARED_SCREENS.filter(({ name }) => isTab(name))) },
    ...pathsOf(DECLARED_SCREENS.filter(({ name }) => !isTab(name))),
  },
} as unknown as LinkingOptions<ParamListBase>['config'];

function stateShowing(destination: Destination, stage: Stage): State {
  if (isTab(destination.name)) return { routes: [{ name: TABS_ROUTE, state: { routes: [destination] } }] };
  // A first screen lies beneath a linked one, so that Back has somewhere to go.
  const beneath = destination.name === FIRST_SCREENS[stage] ? [] : [{ name: FIRST_SCREENS[stage] }];
  return { index: beneath.length, routes: [...beneath, destination] };
}

/** Where a link leads at this stage. A members' link waits in `next`, which also survives a reload of Sign in. */
export function stateForPath(path: string, stage: Stage): State {
  const destination = destinationOf(path);
  const declared = screenNamed(destination?.name);
  const { next } = (destination?.params ?? {}) as { next?: string };
  const wanted = declared && !declared.access ? path.replace(/^\/?/, '/') : next;
  if (wanted && stage !== 'member') useArrivalPath.setState(wanted);
  if (destination && declared && isOpenTo(stage, declared)) return stateShowing(destination, stage);
  if (stage === 'member' && next) {
    useArrivalPath.setState(null);
    return stateForPath(next, stage);
  }
  return {
    routes: [
      { name: FIRST_SCREENS[stage], params: stage === 'guest' && wanted ? { next: wanted } : undefined },
    ],
  };
}

/** A browser starts each stage from its address. A phone has none, and would start from its launch link again. */
let lastShown: NavigationState | undefined;

export function rememberAddress(state: NavigationState | undefined): void {
  lastShown = state;
}

export function linkingFor(stage: Stage): LinkingOptions<ParamListBase> {
  const address = lastShown && `rung:/${getPathFromState(lastShown, config)}`;
  return {
    prefixes: [createURL('/'), 'rung://', SERVER_URL],
    config,
    getInitialURL: address ? () => address : undefined,
    getStateFromPath: (path) => stateForPath(path, stage),
  };
}

import {
  CommonActions,
  createNavigationContainerRef,
  getStateFromPath,
  StackActions,
  type ParamListBase,
} from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { create } from 'zustand';
import type { SCREENS } from '@/app/registry';
import { toast } from '../feedback';
import { isTab, TABS_ROUTE } from './tabs';

export type ScreenName = keyof typeof SCREENS;
type ParamsOf<Name extends ScreenName> = ComponentProps<(typeof SCREENS)[Name]['Component']>;
type ScreenArguments<Name extends ScreenName> =
  object extends ParamsOf<Name> ? [params?: ParamsOf<Name>] : [params: ParamsOf<Name>];

export interface Destination {
  name: string;
  params?: object;
}

interface GoOptions {
  /** Takes the current screen's place, so that Back skips it. */
  replace?: boolean;
}

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** The link that someone followed before they had signed in. */
export const useArrivalPath = create<string | null>(() => null);

let screenPaths: Record<string, string> = {};

export function registerPaths(paths: Record<string, string>): void {
  screenPaths = paths;
}

export function destinationOf(path: string): Destination | undefined {
  const route = getStateFromPath(path, { screens: screenPaths })?.routes[0];
  return route && { name: route.name, params: route.params };
}

function isCurrent({ name, params }: Destination): boolean {
  const current = navigationRef.getCurrentRoute();
  return current?.name === name && JSON.stringify(current.params) === JSON.stringify(params);
}

export function isShowing(path: string): boolean {
  const destination = destinationOf(path);
  return destination !== undefined && isCurrent(destination);
}

export function goToDestination({ name, params }: Destination, { replace }: GoOptions = {}): void {
  // The session may have ended while the caller was waiting for the server.
  if (!navigationRef.isReady()) return;
  if (isTab(name))
    return navigationRef.dispatch(
      CommonActions.navigate(TABS_ROUTE, { screen: name, params }, { pop: true }),
    );
  // A double tap must not open a screen twice.
  if (isCurrent({ name, params })) return;
  const replaces = replace && !isTab(navigationRef.getCurrentRoute()?.name ?? '');
  navigationRef.dispatch(StackActions[replaces ? 'replace' : 'push'](name, params));
}

export function go<Name extends ScreenName>(name: Name, ...[params]: ScreenArguments<Name>): void {
  goToDestination({ name, params });
}

/** Opens a screen in place of the current one, as after saving a form. */
export function goInstead<Name extends ScreenName>(name: Name, ...[params]: ScreenArguments<Name>): void {
  goToDestination({ name, params }, { replace: true });
}

/** Opens a screen by its link, such as a notification's target or one of `appLinks`. */
export function openPath(path: string, options?: GoOptions): void {
  const destination = destinationOf(path);
  if (destination) goToDestination(destination, options);
  else toast('That page is not available.', { tone: 'danger' });
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Changes the current screen's props and its link, without a step in the history. */
export function setScreenParams(params: Record<string, string | undefined>): void {
  navigationRef.setParams(params);
}

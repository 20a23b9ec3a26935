import { API_PREFIX, type Route } from '@rung/shared/core';
import { SERVER_URL } from './server-address';

/** A route's input, once its exact types have been checked at the caller. */
export interface LooseInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Uploads have addresses relative to the server, which a phone cannot open as they are. */
export function absoluteUrl(url: string): string {
  return url.startsWith('/') ? SERVER_URL + url : url;
}

export function filledPath(route: Pick<Route, 'path'>, { params = {} }: LooseInput): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

/** Sorted and without blanks, so that equal queries are equal text. An array repeats its name. */
export function queryText({ query = {} }: LooseInput): string {
  return Object.keys(query)
    .sort()
    .flatMap((name) => [query[name]].flat().map((value) => [name, value] as const))
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}

/** The address of a route on the server, such as an export to hand to `saveFile`. */
export function routeUrl(route: Pick<Route, 'path'>, input: LooseInput = {}): string {
  const query = queryText(input);
  return `${API_PREFIX}${filledPath(route, input)}${query && `?${query}`}`;
}

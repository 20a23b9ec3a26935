import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/**
 * Who may call a route. All but `anyone` need a session, which the server checks before the handler runs.
 * The last four also name a tie to the record, which the domain's service checks.
 */
export type Access =
  | 'anyone'
  | 'member' // any signed-in member
  | 'owner' // the member whose record it is
  | 'admin' // an admin of the organization whose record it is
  | 'party' // either side of the record, such as an applicant and the admins applied to
  | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A parameter named `id` or ending in `Id` only matches a UUID. */
  path: string;
  summary: string;
  access: Access;
  /** Only needed for parameters that are not ids. */
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one file in the part `file`. */
  upload?: { maxBytes: number };
  /** Left out, the answer is 204. With `file`, the handler sends the bytes itself. */
  response?: z.ZodType | 'file';
  status?: 201;
  /** A write is one transaction unless its handler opens its own, as long imports and sign-in do. */
  ownTransactions?: true;
}

/** Declares a route once, for the server to implement and the app to call. */
export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type PathParams<R extends Route> = R extends { params: z.ZodType }
  ? z.output<R['params']>
  : Record<ParamNames<R['path']>, string>;

/** What a caller supplies, apart from an upload's file. */
export type RouteInput<R extends Route> = ([ParamNames<R['path']>] extends [never]
  ? unknown
  : { params: PathParams<R> }) &
  (R extends { query: z.ZodType } ? { query?: z.input<R['query']> } : unknown) &
  (R extends { body: z.ZodType } ? { body: z.input<R['body']> } : unknown);

/** What a caller gets back. */
export type RouteOutput<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined;

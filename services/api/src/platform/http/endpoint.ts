import {
  applyDecorators,
  createParamDecorator,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Res,
} from '@nestjs/common';
import { API_PREFIX, type PathParams, type Route } from '@rung/shared/core';
import type { Request, Response } from 'express';
import type { z } from 'zod';

/** Who is signed in. The access guard puts it on the request. */
export interface Caller {
  userId: string;
  sessionId: string;
}

/** An upload, on disk until the request ends. */
export interface ReceivedFile {
  path: string;
  name: string;
  bytes: number;
}

/** A request, checked against its route's declaration. */
export type Call<R extends Route> = (R['access'] extends 'anyone' ? Partial<Caller> : Caller) & {
  params: PathParams<R>;
  query: R extends { query: z.ZodType } ? z.output<R['query']> : undefined;
  body: R extends { body: z.ZodType } ? z.output<R['body']> : undefined;
  file: R extends { upload: object } ? ReceivedFile : undefined;
  request: Request;
  response: Response;
};

/** What a handler resolves to. Only what the route's schema names is sent. */
export type Answer<R extends Route> = R extends { response: z.ZodType } ? z.input<R['response']> : unknown;

export interface EndpointRequest extends Request {
  user?: Caller;
  call?: object;
}

const ROUTE = Symbol('route');
const METHODS = { GET: Get, POST: Post, PUT: Put, PATCH: Patch, DELETE: Delete };

const TheCall = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<EndpointRequest>().call,
);

export function successStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}

/** Makes a controller's method serve a declared route. The compiler checks that the two agree. */
export function Endpoint<R extends Route>(route: R) {
  return <Handler extends (call: Call<R>) => Promise<Answer<R>>>(
    controller: object,
    name: string,
    descriptor: TypedPropertyDescriptor<Handler>,
  ): void => {
    Reflect.defineMetadata(ROUTE, route, descriptor.value as Handler);
    TheCall()(controller, name, 0);
    // Asking for the response tells Nest that the handler answers by itself.
    if (route.response === 'file') Res()(controller, name, 1);
    const routing = applyDecorators(
      METHODS[route.method](API_PREFIX + route.path),
      HttpCode(successStatus(route)),
    );
    routing(controller, name, descriptor);
  };
}

export function routeOf(handler: object): Route | undefined {
  return Reflect.getMetadata(ROUTE, handler) as Route | undefined;
}

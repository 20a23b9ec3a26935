import { type CallHandler, type ExecutionContext, Injectable, type NestInterceptor } from '@nestjs/common';
import type { Route } from '@rung/shared/core';
import type { Response } from 'express';
import { from, lastValueFrom, type Observable } from 'rxjs';
import { Database } from '../database/database';
import { type RateLimit, RateLimits } from '../rate-limits';
import { type EndpointRequest, type ReceivedFile, routeOf } from './endpoint';
import { Idempotency } from './idempotency';
import { checked } from './refusals';
import { UploadReceiver } from './upload-receiver';

const SEARCHES: RateLimit = { name: 'searches', times: 1200, perSeconds: 60 };
/** Bounds whatever has no count of its own, such as posts, follows and vacancies. */
const WRITES: RateLimit = { name: 'writes', times: 20_000, perSeconds: 3600 };

/** Does what a route's declaration promises: checks its input, makes a write atomic, and trims its answer. */
@Injectable()
export class EndpointInterceptor implements NestInterceptor {
  constructor(
    private readonly db: Database,
    private readonly idempotency: Idempotency,
    private readonly limits: RateLimits,
    private readonly uploads: UploadReceiver,
  ) {}

  intercept(context: ExecutionContext, handler: CallHandler): Observable<unknown> {
    const route = routeOf(context.getHandler());
    if (!route) return handler.handle();
    const http = context.switchToHttp();
    const request = http.getRequest<EndpointRequest>();
    const response = http.getResponse<Response>();
    const serve = (file?: ReceivedFile): Promise<unknown> =>
      this.serve(route, request, response, handler, file);
    return from(
      route.upload ? this.uploads.receive(request, response, route.upload.maxBytes, serve) : serve(),
    );
  }

  private async serve(
    route: Route,
    request: EndpointRequest,
    response: Response,
    handler: CallHandler,
    file?: ReceivedFile,
  ): Promise<unknown> {
    response.setHeader('Cache-Control', 'no-store');
    if (request.user && request.query.q) await this.limits.spend(SEARCHES, request.user.userId);
    request.call = {
      ...request.user,
      params: route.params ? checked(route.params, request.params) : request.params,
      query: route.query && checked(route.query, request.query),
      body: route.body && checked(route.body, request.body ?? {}),
      file,
      request,
      response,
    };
    const answer = async (): Promise<unknown> => {
      const result: unknown = await lastValueFrom(handler.handle());
      return typeof route.response === 'object' ? route.response.parse(result) : undefined;
    };
    if (route.method === 'GET') return answer();

    if (request.user) await this.limits.spend(WRITES, request.user.userId);
    const write = (work: () => Promise<unknown>): Promise<unknown> =>
      route.ownTransactions ? work() : this.db.transaction(work);
    const key = route.access === 'anyone' ? undefined : this.idempotency.keyOf(request);
    return key ? this.idempotency.once(key, answer, write) : write(answer);
  }
}

import { type ArgumentsHost, Catch, type ExceptionFilter, HttpException } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Log } from '../log';
import { notFound, Refusal, tooLarge } from './refusals';

// PostgreSQL's classes for a lost connection, exhausted resources, a shutdown and a deadlock; then Node's.
const OUTAGE_CODE = /^(08|53|57P|40)|^E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(error.message) || isOutage(error.cause);
}

/** The status that Express or Nest gave a request that they could not read or route. */
function frameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'status' in error ? Number(error.status) : 500;
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const status = frameworkStatus(error);
  if (status === 404) return notFound('address');
  if (status === 413) return tooLarge('This request is too large.');
  if (status < 500)
    return new Refusal(status, { code: 'invalid', message: 'This request could not be read.' });
  return isOutage(error)
    ? new Refusal(503, { code: 'unavailable', message: 'Rung is busy for a moment. Try again.' }, 2)
    : new Refusal(500, { code: 'server_error', message: 'Something went wrong on our side. Try again.' });
}

@Catch()
export class RefusalFilter implements ExceptionFilter {
  constructor(private readonly log: Log) {}

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body, retryAfterSeconds } = asRefusal(error);
    if (status >= 500) {
      this.log.failure('A request', error, { requestId: host.switchToHttp().getRequest<Request>().id });
    }
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.removeHeader('Content-Disposition');
    response.status(status).set('Cache-Control', 'no-store').type('json').json(body);
  }
}

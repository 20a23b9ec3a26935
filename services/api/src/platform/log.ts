import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type Logger, pino } from 'pino';
import { Settings } from './settings';

/** Where PostgreSQL's message turns to the value that it could not take. */
const QUOTED_VALUE = /: ".*/s;

// A failed query's message holds its parameters, which are members' text, so its cause is logged in its place.
function describe(error: unknown): { stack: string; query?: string } {
  if (error instanceof DrizzleQueryError) return { ...describe(error.cause), query: error.query };
  if (error instanceof pg.DatabaseError)
    return { stack: `${error.code} ${error.message.replace(QUOTED_VALUE, '')}` };
  return { stack: (error instanceof Error && error.stack) || String(error) };
}

@Injectable()
export class Log {
  readonly logger: Logger;

  constructor(settings: Settings) {
    this.logger = pino({ level: settings.env.LOG_LEVEL, base: null }, process.stderr);
  }

  failure(activity: string, error: unknown, details: object = {}): void {
    this.logger.error({ ...details, ...describe(error) }, `${activity} failed`);
  }
}

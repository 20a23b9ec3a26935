import { Injectable } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';
import { type Logger, pino } from 'pino';
import { Settings } from './settings';

// A failed query's message holds its parameters, which are members' text; its cause's message does not.
function describe(error: unknown): { stack: string; query?: string } {
  if (error instanceof DrizzleQueryError) return { ...describe(error.cause), query: error.query };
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

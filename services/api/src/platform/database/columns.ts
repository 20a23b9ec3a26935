import type { HasDefault, HasRuntimeDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { v7 } from 'uuid';
import { now } from '../clock';

type Generated<Column extends PgUUIDBuilderInitial<''> | PgTimestampBuilderInitial<''>> = HasRuntimeDefault<
  HasDefault<NotNull<Column>>
>;

/** Ids rise with time, so they break ties between records made in the same millisecond. */
export function newId(): string {
  return v7();
}

export function idColumn(): IsPrimaryKey<Generated<PgUUIDBuilderInitial<''>>> {
  return uuid().primaryKey().$defaultFn(newId);
}

/** Milliseconds, as in JavaScript, so that a cursor holds the exact value. */
export function instantColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** An instant that is set when the row is inserted. */
export function stampColumn(): Generated<PgTimestampBuilderInitial<''>> {
  return instantColumn().notNull().$defaultFn(now);
}

import { messagesByField, type RefusalBody } from '@rung/shared/core';
import { formatDistanceStrict } from 'date-fns';
import type { z } from 'zod';

/** A request that is turned down, with a message fit to show a person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
  }
}

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, { code: 'invalid', message, fields: { [field]: message } });
}

export function notSignedIn(message = 'Sign in to continue.'): Refusal {
  return new Refusal(401, { code: 'not_signed_in', message });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message });
}

/** Also the answer for what exists but is not the caller's to know of. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `This ${thing} could not be found.` });
}

/** `field` puts the message beside that input too. */
export function againstRule(code: string, message: string, field?: string): Refusal {
  return new Refusal(409, { code, message, ...(field && { fields: { [field]: message } }) });
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, { code: 'too_large', message });
}

export function fileTooLarge(maxBytes: number): Refusal {
  return tooLarge(`This file is larger than ${Math.round(maxBytes / 1024 / 1024)} MB.`);
}

export function wrongFile(message: string): Refusal {
  return new Refusal(415, { code: 'wrong_file', message });
}

export function tooOften(seconds: number): Refusal {
  const wait = formatDistanceStrict(0, seconds * 1000, { roundingMethod: 'ceil' });
  return new Refusal(
    429,
    { code: 'too_often', message: `Too many attempts. Try again in ${wait}.` },
    seconds,
  );
}

/** The record, or a refusal that names what is missing. */
export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row === undefined || row === null) throw notFound(thing);
  return row;
}

/** The parsed input, or a refusal with a message for each field that is wrong. */
export function checked<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const fields = messagesByField(parsed.error);
  const [only, ...others] = Object.values(fields);
  const message = only && others.length === 0 ? only : 'Some of what you entered needs another look.';
  throw new Refusal(400, { code: 'invalid', message, fields });
}

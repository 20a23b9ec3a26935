import { z } from 'zod';

const figure = (value: number | bigint): string => value.toLocaleString('en-US');

function tooSmall({ origin, minimum }: z.core.$ZodRawIssue<z.core.$ZodIssueTooSmall>): string {
  if (origin === 'string')
    return minimum === 1 ? 'Fill this in.' : `Use at least ${figure(minimum)} characters.`;
  return origin === 'array' ? `Add at least ${figure(minimum)}.` : `Enter ${figure(minimum)} or more.`;
}

function tooBig({ origin, maximum }: z.core.$ZodRawIssue<z.core.$ZodIssueTooBig>): string {
  if (origin === 'string') return `Use at most ${figure(maximum)} characters.`;
  return origin === 'array'
    ? `Keep this to ${figure(maximum)} or fewer.`
    : `Enter ${figure(maximum)} or less.`;
}

/** Replaces zod's own wording, so that every message can be shown beside a form field as it is. */
function plainMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      return tooSmall(issue);
    case 'too_big':
      return tooBig(issue);
    case 'invalid_value':
      return 'Choose one of the options.';
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return 'Fill this in.';
      if (issue.expected === 'int') return 'Enter a whole number.';
      return issue.expected === 'number' ? 'Enter a number.' : 'This is not the right kind of value.';
    default:
      return 'This is not in the right form.';
  }
}

z.config({ customError: plainMessage });

/** The first complaint about each input, by its dotted path. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const issue of error.issues) messages[issue.path.join('.')] ??= issue.message;
  return messages;
}

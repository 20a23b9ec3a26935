import { z } from 'zod';

/** The body of every 4xx and 5xx answer. `fields` maps an input's dotted path to what is wrong with it. */
export const refusalBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type RefusalBody = z.output<typeof refusalBody>;

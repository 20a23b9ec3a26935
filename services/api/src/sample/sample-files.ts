import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PAY_PERIODS } from '@rung/shared/vacancies';
import { CORE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod';
import { BUNDLED_DATA_DIR } from '../paths';

const names = z.array(z.string());

const trade = z.object({
  titles: names,
  pay: z.tuple([z.number(), z.number(), z.enum(PAY_PERIODS)]),
  remote: z.boolean().default(false),
  skills: names,
  qualification: z.string(),
  certificate: z.string().optional(),
  pitch: z.string(),
  duties: names,
});
export type Trade = z.output<typeof trade> & { name: string };

const employer = z.object({
  name: z.string(),
  location: z.string(),
  currency: z.string().default('USD'),
  about: z.string(),
  hires: names,
});
export type Employer = z.output<typeof employer>;

const namePool = z.object({ given: names, family: names, colleges: names });

export function readSampleFile<Content>(name: string, shape: z.ZodType<Content>): Content {
  return shape.parse(
    load(readFileSync(join(BUNDLED_DATA_DIR, 'sample', `${name}.yaml`), 'utf8'), { schema: CORE_SCHEMA }),
  );
}

export function readTrades(): Trade[] {
  const trades = readSampleFile('trades', z.record(z.string(), trade));
  return Object.entries(trades).map(([name, details]) => ({ name, ...details }));
}

export function readEmployers(): Employer[] {
  return readSampleFile('organizations', z.array(employer));
}

export function readNamePool(): z.output<typeof namePool> {
  return readSampleFile('names', namePool);
}

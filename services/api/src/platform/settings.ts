import { randomBytes } from 'node:crypto';
import {
  accessSync,
  constants,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { messagesByField } from '@rung/shared/core';
import { z } from 'zod';
import { OperatorError } from './operator-error';

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodURL> {
  return z.url({ protocol, error: `Use an address such as ${example}.` }).optional();
}

const port = z.coerce.number().int().min(0).max(65_535);

const environment = z.object({
  PORT: port.default(3001),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  PUBLIC_URL: address(/^https?$/, 'https://jobs.example.com'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/rung'),
  REDIS_URL: address(/^rediss?$/, 'redis://host:6379'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com'),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  TERMS_URL: address(/^https?$/, 'https://example.com/terms'),
  PRIVACY_URL: address(/^https?$/, 'https://example.com/privacy'),
  CONTACT_URL: address(/^https?$/, 'https://example.com/contact'),
  SENTRY_DSN: address(/^https?$/, 'https://key@o1.ingest.sentry.io/1'),
  TOKEN_SECRET: z.string().min(32).optional(),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).max(10).default(0),
  RATE_LIMITS: z.enum(['on', 'off'], 'Use on or off.').default('on'),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'Use info, warn, error or silent.').default('warn'),
});
type Environment = z.output<typeof environment>;

export interface ServeFlags {
  sample?: boolean;
  memory?: boolean;
}

function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const parsed = environment.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (parsed.data?.REDIS_URL && !parsed.data.TOKEN_SECRET) {
    throw new OperatorError('With REDIS_URL, set TOKEN_SECRET too: every node needs the same one.');
  }
  if (parsed.success) return parsed.data;
  const faults = Object.entries(messagesByField(parsed.error)).map(([name, fault]) => `${name}: ${fault}`);
  throw new OperatorError(`Check these settings. ${faults.join(' ')}`);
}

function makeDataFolder(path: string): void {
  try {
    mkdirSync(path, { recursive: true, mode: 0o700 });
    accessSync(path, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write in the data folder ${path} (${(error as NodeJS.ErrnoException).code}). Check DATA_DIR.`,
    );
  }
}

function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

function storedSecret(dataDir: string): string {
  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, newSecret(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}

export class Settings {
  readonly env: Environment;
  readonly sample: boolean;
  /** Set with `--memory`: a folder for files that is removed when the server stops. */
  readonly scratchDir: string | null;
  readonly dataDir: string;
  /** Null means the embedded database. */
  readonly databaseUrl: string | null;
  readonly tokenSecret: string;
  /** Where members reach this server, without a trailing slash. */
  readonly publicUrl: string;

  constructor(variables: NodeJS.ProcessEnv, { sample = false, memory = false }: ServeFlags = {}) {
    const env = readEnvironment(memory ? { ...variables, REDIS_URL: '', S3_BUCKET: '' } : variables);
    this.env = env;
    this.sample = sample;
    this.scratchDir = memory ? mkdtempSync(join(tmpdir(), 'rung-')) : null;
    this.dataDir = resolve(env.DATA_DIR ?? this.scratchDir ?? (sample ? '.data/sample' : '.data/live'));
    makeDataFolder(this.dataDir);
    this.databaseUrl = memory ? null : (env.DATABASE_URL ?? null);
    this.tokenSecret = env.TOKEN_SECRET ?? (memory ? newSecret() : storedSecret(this.dataDir));
    this.publicUrl = (env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).replace(/\/+$/, '');
  }

  /** A private folder for files, created on first use. */
  folder(name: string): string {
    const path = join(this.scratchDir ?? this.dataDir, name);
    mkdirSync(path, { recursive: true, mode: 0o700 });
    return path;
  }
}

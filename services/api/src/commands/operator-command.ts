import type { INestApplicationContext } from '@nestjs/common';
import type { Command } from 'commander';
import { Refusal } from '../platform/http/refusals';
import { OperatorError } from '../platform/operator-error';

/** A command as it was typed. It is plain data, because it may be carried out by a running server. */
export interface Invocation {
  name: string;
  args: string[];
  options: Record<string, unknown>;
  /** What relative paths in `args` start from. */
  cwd: string;
}

export interface Output {
  print(line: string): void;
  progress(done: number, total: number): void;
}

export interface OperatorCommand {
  name: string;
  summary: string;
  /** It is never handed to a running server. */
  needsServerStopped?: true;
  /** Adds the command's arguments and options. */
  declare(command: Command): void;
  run(invocation: Invocation, services: INestApplicationContext, output: Output): Promise<void>;
}

/** Whether an error's message tells the operator all they need. */
export function isExplained(error: unknown): error is Error {
  return error instanceof OperatorError || error instanceof Refusal;
}

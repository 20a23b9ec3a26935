// Turborepo's telemetry can only be turned off from the environment, which npm scripts cannot set on every system.
import { spawnSync } from 'node:child_process';

const env = { ...process.env, TURBO_TELEMETRY_DISABLED: '1' };
process.exitCode =
  spawnSync(['turbo', ...process.argv.slice(2)].join(' '), { env, shell: true, stdio: 'inherit' }).status ??
  1;

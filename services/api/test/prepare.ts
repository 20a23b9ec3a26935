import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'rolldown';
import config from '../rolldown.config';
import { connectEmbedded } from '../src/platform/database/embedded/connect-embedded';
import { migrateForwards } from '../src/platform/database/migrate';

/**
 * Worker threads and the command run from the bundle, so tests need a fresh one. Creating an embedded database takes
 * seconds, so one empty one is made here, for each test file to copy.
 */
export default async function prepare({ provide }) {
  await build(config);
  const emptyDataDir = mkdtempSync(join(tmpdir(), 'rung-empty-'));
  const { pool, close } = await connectEmbedded(join(emptyDataDir, 'database'));
  await migrateForwards(pool);
  await close();
  provide('emptyDataDir', emptyDataDir);
  return () => rmSync(emptyDataDir, { recursive: true });
}

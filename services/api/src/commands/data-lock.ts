import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/**
 * Claims the embedded database for this process, or answers false if another has it; two would lose rows.
 * The operating system holds the lock, so it ends with the process, however that ends.
 */
export function lockDataFolder(dataDir: string): boolean {
  const file = openSync(join(dataDir, 'lock'), 'a+', 0o600);
  const granted = tryLock(file);
  if (!granted) closeSync(file);
  return granted;
}

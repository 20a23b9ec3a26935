import { deviceStore } from '../storage';
import { dropFile, keptFileIds } from './file-vault';

const GRACE_MS = 24 * 60 * 60 * 1000;

/** Deletes picked files that no account's draft or queued item names. Recent ones may be in an open form. */
export async function sweepPickedFiles(graceMs = GRACE_MS): Promise<void> {
  const old = (await keptFileIds()).filter((id) => parseInt(id, 10) <= Date.now() - graceMs);
  if (old.length === 0) return;
  const stored = JSON.stringify(await deviceStore.list(''));
  await Promise.all(old.filter((id) => !stored.includes(id)).map(dropFile));
}

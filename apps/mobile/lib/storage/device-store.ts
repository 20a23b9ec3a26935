import { openDatabaseSync } from 'expo-sqlite';
import { AFTER_EVERY_KEY, type DeviceStore } from './types';

interface Row {
  key: string;
  value: string;
}

const database = openDatabaseSync('rung.db');
database.execSync(`
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`);

// Synchronous writes keep their order, which the asynchronous ones do not promise.
function write(sql: string, ...values: string[]): Promise<void> {
  return new Promise((resolve) => {
    database.runSync(sql, values);
    resolve();
  });
}

export const deviceStore: DeviceStore = {
  async get<Value>(key: string) {
    const row = await database.getFirstAsync<Row>('SELECT value FROM records WHERE key = ?', [key]);
    return row ? (JSON.parse(row.value) as Value) : undefined;
  },
  set: (key, value) => write('INSERT OR REPLACE INTO records VALUES (?, ?)', key, JSON.stringify(value)),
  replace: (key, value) => write('UPDATE records SET value = ? WHERE key = ?', JSON.stringify(value), key),
  remove: (key) => write('DELETE FROM records WHERE key = ?', key),
  async list<Value>(prefix: string) {
    const rows = await database.getAllAsync<Row>(
      'SELECT key, value FROM records WHERE key >= ? AND key < ? ORDER BY key',
      [prefix, prefix + AFTER_EVERY_KEY],
    );
    return rows.map((row): [string, Value] => [row.key, JSON.parse(row.value) as Value]);
  },
};

import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';
import { AFTER_EVERY_KEY, type DeviceStore } from './types';

const records = createStore('rung', 'records');

export const deviceStore: DeviceStore = {
  async get<Value>(key: string) {
    const json = await get<string>(key, records);
    return json === undefined ? undefined : (JSON.parse(json) as Value);
  },
  set: (key, value) => set(key, JSON.stringify(value), records),
  replace: (key, value) =>
    records('readwrite', (store) => {
      const found = store.count(key);
      found.onsuccess = () => found.result && store.put(JSON.stringify(value), key);
      return promisifyRequest(store.transaction);
    }),
  remove: (key) => del(key, records),
  list: <Value>(prefix: string) =>
    records('readonly', async (store) => {
      const range = IDBKeyRange.bound(prefix, prefix + AFTER_EVERY_KEY);
      const [keys, values] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest(store.getAll(range)),
      ]);
      return keys.map((key, at): [string, Value] => [
        key as string,
        JSON.parse(values[at] as string) as Value,
      ]);
    }),
};

/** JSON values by key, kept across restarts and app updates. */
export interface DeviceStore {
  get<Value>(key: string): Promise<Value | undefined>;
  set(key: string, value: unknown): Promise<void>;
  /** Writes only if the key is still there, so that it cannot bring back what another tab removed. */
  replace(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** Everything whose key starts with `prefix`, in key order. */
  list<Value>(prefix: string): Promise<[key: string, value: Value][]>;
}

export const AFTER_EVERY_KEY = '\uffff';

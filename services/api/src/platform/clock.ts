import { AsyncLocalStorage } from 'node:async_hooks';

const pretendedTime = new AsyncLocalStorage<Date>();

/** The only source of time for records. SQL's now() is never used, so that tests can move the clock. */
export function now(): Date {
  return pretendedTime.getStore() ?? new Date();
}

/** Does `work` as if it were `time`, which gives sample data a past. */
export function atTime<T>(time: Date, work: () => Promise<T>): Promise<T> {
  return pretendedTime.run(time, work);
}

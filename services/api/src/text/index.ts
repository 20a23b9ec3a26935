export * from './full-text';
export * from './stem';
export * from './words';
export { memoize } from './memoize';

export * from './live-events';
export * from './notifications';

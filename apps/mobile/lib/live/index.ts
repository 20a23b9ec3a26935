export * from './socket';
export * from './use-live-updates';

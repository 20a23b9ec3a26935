export * from './chat';
export * from './socket';

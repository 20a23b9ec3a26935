export * from './entries';
export * from './members';
export * from './routes';

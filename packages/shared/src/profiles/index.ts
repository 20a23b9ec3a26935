export * from './entries';
export * from './members';
export * from './routes';
export * from './years';
export * from './strength';

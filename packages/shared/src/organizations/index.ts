export * from './organizations';
export * from './routes';
export * from './team';
export * from './verification';

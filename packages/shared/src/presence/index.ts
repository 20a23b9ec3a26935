export * from './figures';
export * from './routes';
export * from './showcase';

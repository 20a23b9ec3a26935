export * from './posts';
export * from './routes';

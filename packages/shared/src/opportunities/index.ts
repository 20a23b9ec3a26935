export * from './routes';
export * from './statuses';

export * from './applications';
export * from './routes';
export * from './statuses';

export * from './answers';
export * from './applications';
export * from './routes';
export * from './snapshot';
export * from './statuses';

export * from './applicants';
export * from './decisions';
export * from './figures';
export * from './routes';
export * from './team';

export * from './applicants';
export * from './decisions';
export * from './figures';
export * from './hidden-names';
export * from './routes';
export * from './team';
export * from './templates';

export * from './job-search';
export * from './jobs';
export * from './routes';
export * from './saved-searches';
export * from './suggested-jobs';

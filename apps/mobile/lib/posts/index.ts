export * from './comments';
export * from './posts';
export * from './publishing';

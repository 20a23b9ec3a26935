export * from './import-review';
export * from './saved-cvs';

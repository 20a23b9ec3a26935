export * from './entry-fields';
export * from './import-review';
export * from './saved-cvs';

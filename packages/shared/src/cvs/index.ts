export * from './cvs';
export * from './imports';
export * from './routes';

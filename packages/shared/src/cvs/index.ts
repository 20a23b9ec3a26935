export * from './cvs';
export * from './routes';

export * from './candidates';
export * from './criteria';
export * from './routes';
export * from './shortlists';

export * from './reads';
export * from './shortlists';

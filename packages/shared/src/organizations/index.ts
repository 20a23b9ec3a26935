export * from './organizations';
export * from './routes';

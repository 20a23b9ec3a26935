export * from './current-organization';
export * from './organizations';

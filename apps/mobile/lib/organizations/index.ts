export * from './current-organization';

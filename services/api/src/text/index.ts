export * from './full-text';
export * from './stem';
export * from './words';

export * from './go';
export * from './screen';
export * from './tabs';

export * from './apply';
export * from './criteria';
export * from './reads';
export * from './saved-searches';
export * from './saves';
export * from './suggestions';

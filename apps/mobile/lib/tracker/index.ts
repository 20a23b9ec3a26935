export * from './moves';
export * from './private-records';
export * from './reads';
export * from './wording';

export * from './calendar-date';
export * from './counted';
export * from './lists';
export * from './messages';
export * from './prose';
export * from './refusal';
export * from './route';
export * from './values';

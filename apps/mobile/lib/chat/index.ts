export * from './threads';
export * from './unsent';
export * from './use-messages';

export * from './sending';
export * from './threads';
export * from './use-messages';

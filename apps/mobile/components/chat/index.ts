export * from './message-button';

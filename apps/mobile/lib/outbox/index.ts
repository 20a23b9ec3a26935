export { MESSAGE_ENDPOINT, type OutboxItem } from './item';
export * from './outbox';

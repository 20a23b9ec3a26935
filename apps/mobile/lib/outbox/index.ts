export type { OutboxItem } from './item';
export * from './outbox';

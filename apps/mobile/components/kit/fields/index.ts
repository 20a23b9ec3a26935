export * from './choice-fields';
export * from './date-fields';
export * from './field-frame';
export * from './file-fields';
export type { SuggestionSource } from './suggestions';
export * from './tags-field';
export * from './text-fields';

/** What to do for each key, by its `KeyboardEvent.key`. */
export type KeyActions = Record<string, (() => unknown) | undefined>;

/** A phone has no keys; the browser's twin listens for them. */
export const useKeys: (actions: KeyActions) => void = () => undefined;

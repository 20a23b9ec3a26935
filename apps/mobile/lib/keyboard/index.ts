/** A phone's screen reader looks after its own focus. The browser's twin makes the app work by keyboard. */
export const enableKeyboard: () => void = () => undefined;

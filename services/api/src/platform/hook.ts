/**
 * How a domain lets those above it react to a change without knowing them.
 * Listeners run one after another in the transaction of the change, so what they write commits with it.
 */
export class Hook<Change> {
  private readonly listeners: ((change: Change) => unknown)[] = [];

  listen(listener: (change: Change) => unknown): void {
    this.listeners.push(listener);
  }

  async run(change: Change): Promise<void> {
    for (const listener of this.listeners) await listener(change);
  }
}

import type { SQL } from 'drizzle-orm';

const MOST_KEPT = 32;

interface Statement<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/**
 * A busy list's query, whose text depends on a few choices such as its order. Building and planning one costs more
 * than running it, so each variant is kept. Whatever differs from one member to the next is a placeholder.
 */
export class QueryVariants<Choices, Row> {
  private readonly kept = new Map<string, Statement<Row>>();

  constructor(
    private readonly name: string,
    private readonly build: (
      choices: Choices,
      narrowing?: SQL,
    ) => Statement<Row> & { prepare(name: string): Statement<Row> },
  ) {}

  /** `narrowing` is a condition that is unlikely to come again, such as a search or a cursor. */
  run(choices: Choices, values: Record<string, unknown>, narrowing?: SQL): Promise<Row[]> {
    return (narrowing ? this.build(choices, narrowing) : this.variant(choices)).execute(values);
  }

  private variant(choices: Choices): Statement<Row> {
    const key = JSON.stringify(choices);
    // Each kept statement takes memory on every connection, for as long as that lasts.
    if (!this.kept.has(key) && this.kept.size < MOST_KEPT)
      this.kept.set(key, this.build(choices).prepare(`${this.name}_${this.kept.size}`));
    return this.kept.get(key) ?? this.build(choices);
  }
}

export interface Scored {
  item: number;
  points: number;
}

/** The points of every record in an index, by slot. */
export class Scores {
  constructor(
    private readonly items: readonly number[],
    private readonly points: Uint16Array,
    private readonly order: (a: Scored, b: Scored) => number,
  ) {}

  /** The best `count` of those that score at all, the best first. */
  leaders(
    count: number,
    { least = 1, among }: { least?: number; among?: (slot: number) => boolean } = {},
  ): Scored[] {
    const { items, points } = this;
    const slots: number[] = [];
    for (let slot = 0; slot < points.length; slot++)
      if ((points[slot] ?? 0) >= least && items[slot] && (among?.(slot) ?? true)) slots.push(slot);
    // Sorting bare numbers is quick, so records are made only of those that pass the cut.
    const cut = new Uint16Array(slots.map((slot) => points[slot] ?? 0)).sort().at(-count) ?? least;
    return slots
      .filter((slot) => (points[slot] ?? 0) >= cut)
      .map((slot) => ({ item: items[slot] ?? 0, points: points[slot] ?? 0 }))
      .sort(this.order)
      .slice(0, count);
  }
}

export function itemsOf(leaders: Scored[]): number[] {
  return leaders.map(({ item }) => item);
}

export function oldestAmongEquals(a: Scored, b: Scored): number {
  return b.points - a.points || a.item - b.item;
}

export function newestAmongEquals(a: Scored, b: Scored): number {
  return b.points - a.points || b.item - a.item;
}

/** Checks ever more of the leaders until `count` have passed or there are no more. */
export async function firstPassing<Leader, Row>(
  count: number,
  leaders: (depth: number) => Leader[],
  passing: (leaders: Leader[]) => Promise<Row[]>,
  firstDepth = count * 2,
): Promise<Row[]> {
  for (let depth = firstDepth; ; depth *= 8) {
    const tried = leaders(depth);
    const rows = await passing(tried);
    if (rows.length >= count || tried.length < depth) return rows.slice(0, count);
  }
}

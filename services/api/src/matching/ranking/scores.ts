export interface Scored {
  item: number;
  points: number;
}

export const MOST_POINTS = 2 ** 15 - 1;
const COUNTS = new Int32Array(MOST_POINTS + 1);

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
    const takesPart = (slot: number): boolean => items[slot] !== 0 && (!among || among(slot));
    // Counting how many have each score finds the cut without sorting.
    COUNTS.fill(0);
    for (let slot = 0; slot < points.length; slot++) {
      const score = points[slot] ?? 0;
      if (score >= least && takesPart(slot)) COUNTS[score] = (COUNTS[score] ?? 0) + 1;
    }
    let cut = COUNTS.length;
    for (let passing = 0; cut > least && passing < count;) passing += COUNTS[--cut] ?? 0;

    const found: Scored[] = [];
    for (let slot = 0; slot < points.length; slot++) {
      const score = points[slot] ?? 0;
      if (score >= cut && takesPart(slot)) found.push({ item: items[slot] ?? 0, points: score });
    }
    return found.sort(this.order).slice(0, count);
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

import { newestAmongEquals, type Scored } from '../matching/ranking/scores';

/** The second of a strand keeps 0.8 of its points and the tenth half, so a weaker strand gets its share of the list. */
const FADING = 0.3;
/** What is kept for each earlier vacancy with the same employer, title and place. */
const REPEAT_KEPT = 0.8;

/** Lowers each by how many better ones of the same kind there are. */
function lowered<Item extends Scored>(
  items: Item[],
  kindOf: (item: Item) => number,
  keptAfter: (earlier: number) => number,
): Item[] {
  const counts = new Map<number, number>();
  return items
    .toSorted(newestAmongEquals)
    .map((item) => {
      const earlier = counts.get(kindOf(item)) ?? 0;
      counts.set(kindOf(item), earlier + 1);
      return { ...item, points: item.points * keptAfter(earlier) };
    })
    .sort(newestAmongEquals);
}

/** A strand is one of a member's fields or interests. Each gets a turn near the top, so that none hides another. */
export function interleaved<Item extends Scored & { strand: number }>(items: Item[]): Item[] {
  return lowered(
    items,
    ({ strand }) => strand,
    (earlier) => (earlier + 1) ** -FADING,
  );
}

export function withRepeatsLowered<Item extends Scored & { listing: number }>(items: Item[]): Item[] {
  return lowered(
    items,
    ({ listing }) => listing,
    (earlier) => REPEAT_KEPT ** earlier,
  );
}

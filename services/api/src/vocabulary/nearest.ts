import { addTo, scaledTo, type Vector } from './vectors';

interface Postings {
  items: Int32Array;
  weights: Float32Array;
}

/** Finds, among fixed bags of features, those nearest to another bag: the cosine, with rare features weighing more. */
export class Nearest {
  private readonly postings = new Map<string, Postings>();
  private readonly sums: Float64Array;

  /** `featuresOf` is called twice for each item, so that the bags are never all in memory. */
  constructor(
    private readonly size: number,
    featuresOf: (item: number) => Vector,
  ) {
    const counts: Vector = new Map();
    for (let item = 0; item < size; item++)
      for (const feature of featuresOf(item).keys()) addTo(counts, feature, 1);
    const total = [...counts.values()].reduce((sum, count) => sum + count, 0);
    const [items, weights] = [new Int32Array(total), new Float32Array(total)];
    const next = new Map<string, number>();
    let start = 0;
    for (const [feature, count] of counts) {
      const end = start + count;
      this.postings.set(feature, {
        items: items.subarray(start, end),
        weights: weights.subarray(start, end),
      });
      next.set(feature, start);
      start = end;
    }
    for (let item = 0; item < size; item++) {
      for (const [feature, weight] of this.weighed(featuresOf(item))) {
        const at = next.get(feature) ?? 0;
        [items[at], weights[at]] = [item, weight];
        next.set(feature, at + 1);
      }
    }
    this.sums = new Float64Array(size);
  }

  knows(feature: string): boolean {
    return this.postings.has(feature);
  }

  /** A bag as a vector of length 1. */
  weighed(bag: Vector): Vector {
    const rarity = (feature: string): number =>
      Math.log(1 + this.size / (1 + (this.postings.get(feature)?.items.length ?? 0)));
    return scaledTo(new Map(Array.from(bag, ([feature, weight]) => [feature, weight * rarity(feature)])), 1);
  }

  /** The similarity of each item that reaches `least`. */
  to(bag: Vector, least: number): Vector<number> {
    const { sums } = this;
    for (const [feature, weight] of this.weighed(bag)) {
      const { items = [], weights = [] } = this.postings.get(feature) ?? {};
      for (let at = 0; at < items.length; at++) {
        const item = items[at] ?? 0;
        sums[item] = (sums[item] ?? 0) + weight * (weights[at] ?? 0);
      }
    }
    const near: Vector<number> = new Map();
    for (let item = 0; item < sums.length; item++) {
      const sum = sums[item] ?? 0;
      if (sum >= least) near.set(item, sum);
    }
    sums.fill(0);
    return near;
  }
}

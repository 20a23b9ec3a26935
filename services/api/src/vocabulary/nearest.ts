import { addTo, type Vector } from './vectors';

/** An inverted index over fixed vectors, packed so that a hundred thousand of them take a few megabytes. */
export class Nearest {
  /** Where each feature's run of postings starts and ends. */
  private readonly runs = new Map<string, { start: number; end: number }>();
  private readonly items: Int32Array;
  private readonly weights: Float32Array;
  private readonly products: Float64Array;

  /** `vectors` is called twice, so that they need never all be in memory. */
  constructor(vectors: () => Iterable<Vector>) {
    const counts: Vector = new Map();
    for (const vector of vectors()) for (const feature of vector.keys()) addTo(counts, feature, 1);
    let total = 0;
    for (const [feature, count] of counts) {
      this.runs.set(feature, { start: total, end: total });
      total += count;
    }
    [this.items, this.weights] = [new Int32Array(total), new Float32Array(total)];
    let item = 0;
    for (const vector of vectors()) {
      for (const [feature, weight] of vector) {
        const run = this.runs.get(feature) ?? { end: 0 };
        this.items[run.end] = item;
        this.weights[run.end++] = weight;
      }
      item++;
    }
    this.products = new Float64Array(item);
  }

  /** The dot product with each vector, in their order. It holds until the next call. */
  productsWith(vector: Vector): Float64Array {
    const { items, weights, products } = this;
    products.fill(0);
    for (const [feature, weight] of vector) {
      const { start = 0, end = 0 } = this.runs.get(feature) ?? {};
      for (let at = start; at < end; at++) {
        const item = items[at] ?? 0;
        products[item] = (products[item] ?? 0) + weight * (weights[at] ?? 0);
      }
    }
    return products;
  }
}

/** The places of the largest values above zero, the largest first. */
export function largest(values: Float64Array, count: number): { at: number; value: number }[] {
  const kept: { at: number; value: number }[] = [];
  let least = 0;
  for (let at = 0; at < values.length; at++) {
    const value = values[at] ?? 0;
    if (value <= least) continue;
    let place = kept.length;
    for (let last = kept.at(-1); last && last.value < value; last = kept[--place - 1]) kept[place] = last;
    kept[place] = { at, value };
    if (kept.length > count) least = kept.pop()?.value ?? 0;
  }
  return kept;
}

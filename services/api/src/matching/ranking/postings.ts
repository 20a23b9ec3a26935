import type { Vector } from '../../vocabulary/vectors';

const NONE = -1;
const PAIR_BYTES = 12;

/** A vector as it is stored: each feature as a double, and its weight as a float. */
export function packed(vector: Vector<number>): Buffer {
  const bytes = Buffer.alloc(vector.size * PAIR_BYTES);
  let at = 0;
  for (const [feature, weight] of vector) at = bytes.writeFloatLE(weight, bytes.writeDoubleLE(feature, at));
  return bytes;
}

export interface Posted {
  key: number;
  postings: Buffer;
}

/** Grows in place, so that a large index is never held twice. */
function growable(): ArrayBuffer {
  return new ArrayBuffer(0, { maxByteLength: 2 ** 32 });
}

/**
 * An inverted index in memory, at 12 bytes a posting. Each record takes a new slot whenever it is put, and each
 * posting points to the one before it of the same feature.
 */
export class Postings {
  /** The key of the record in each slot, or 0 once it has been dropped. */
  readonly keys: number[] = [];
  dropped = 0;
  private readonly latest = new Map<number, number>();
  private readonly buffers = [growable(), growable(), growable()] as const;
  private readonly slots = new Int32Array(this.buffers[0]);
  private readonly earlier = new Int32Array(this.buffers[1]);
  private readonly weights = new Float32Array(this.buffers[2]);

  put(records: Posted[]): void {
    const replaced = new Set(records.map(({ key }) => key));
    this.drop((key) => replaced.has(key));
    let next = this.slots.length;
    const added = records.reduce((sum, { postings }) => sum + postings.length / PAIR_BYTES, 0);
    for (const buffer of this.buffers) buffer.resize((next + added) * Int32Array.BYTES_PER_ELEMENT);
    for (const { key, postings } of records) {
      const slot = this.keys.push(key) - 1;
      for (let at = 0; at < postings.length; at += PAIR_BYTES, next++) {
        const feature = postings.readDoubleLE(at);
        this.slots[next] = slot;
        this.weights[next] = postings.readFloatLE(at + 8);
        this.earlier[next] = this.latest.get(feature) ?? NONE;
        this.latest.set(feature, next);
      }
    }
  }

  drop(isGone: (key: number) => boolean): void {
    const { keys } = this;
    for (let slot = 0; slot < keys.length; slot++) {
      if (!keys[slot] || !isGone(keys[slot] ?? 0)) continue;
      keys[slot] = 0;
      this.dropped++;
    }
  }

  /** Visits dropped slots too, whose key is 0. */
  each(feature: number, visit: (slot: number, weight: number) => void): void {
    const { slots, weights, earlier } = this;
    for (let at = this.latest.get(feature) ?? NONE; at !== NONE; at = earlier[at] ?? NONE)
      visit(slots[at] ?? 0, weights[at] ?? 0);
  }
}

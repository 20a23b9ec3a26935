import type { Vector } from '../../vocabulary/vectors';

const PAIR_BYTES = 12;
/** A block's cells: the feature's block before it or 0, where its postings end, then each posting's slot and weight. */
const BLOCK = { earlier: 0, end: 1, postings: 2, cells: 32 };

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

/** An inverted index in memory, at about 10 bytes a posting. A record takes a new slot whenever it is put. */
export class Postings {
  /** The key of the record in each slot, or 0 once it has been dropped. */
  readonly keys: number[] = [];
  dropped = 0;
  private readonly latestBlocks = new Map<number, number>();
  private used = BLOCK.cells;
  private cells = new Int32Array(0);
  /** The same memory, read as floats. */
  private weights = new Float32Array(0);

  put(records: Posted[]): void {
    const replaced = new Set(records.map(({ key }) => key));
    this.drop((key) => replaced.has(key));
    for (const { key, postings } of records) {
      const slot = this.keys.push(key) - 1;
      for (let at = 0; at < postings.length; at += PAIR_BYTES)
        this.append(postings.readDoubleLE(at), slot, postings.readFloatLE(at + 8));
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

  /** Visits dropped slots too. */
  each(feature: number, visit: (slot: number, weight: number) => void): void {
    const { cells, weights } = this;
    for (let block = this.latestBlocks.get(feature); block; block = cells[block + BLOCK.earlier]) {
      const end = cells[block + BLOCK.end] ?? 0;
      for (let cell = block + BLOCK.postings; cell < end; cell += 2)
        visit(cells[cell] ?? 0, weights[cell + 1] ?? 0);
    }
  }

  private append(feature: number, slot: number, weight: number): void {
    let block = this.latestBlocks.get(feature) ?? 0;
    if (!block || this.cells[block + BLOCK.end] === block + BLOCK.cells) {
      block = this.newBlock(block);
      this.latestBlocks.set(feature, block);
    }
    const cell = this.cells[block + BLOCK.end] ?? 0;
    this.cells[cell] = slot;
    this.weights[cell + 1] = weight;
    this.cells[block + BLOCK.end] = cell + 2;
  }

  private newBlock(earlier: number): number {
    const block = this.used;
    this.used += BLOCK.cells;
    if (this.used > this.cells.length) {
      // The spare room costs no memory until it is written to.
      const grown = new Int32Array(this.used * 4);
      grown.set(this.cells);
      [this.cells, this.weights] = [grown, new Float32Array(grown.buffer)];
    }
    this.cells.set([earlier, block + BLOCK.postings], block);
    return block;
  }
}

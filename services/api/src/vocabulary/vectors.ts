/** Weights by feature. A feature that is absent weighs nothing. */
export type Vector<Feature = string> = Map<Feature, number>;

export function addTo<Feature>(vector: Vector<Feature>, feature: Feature, weight: number): void {
  vector.set(feature, (vector.get(feature) ?? 0) + weight);
}

export function raiseTo<Feature>(vector: Vector<Feature>, feature: Feature, weight: number): void {
  if (weight > (vector.get(feature) ?? 0)) vector.set(feature, weight);
}

export function dot<Feature>(one: Vector<Feature>, other: Vector<Feature>): number {
  let sum = 0;
  for (const [feature, weight] of one) sum += weight * (other.get(feature) ?? 0);
  return sum;
}

/** The same direction at another length. */
export function scaledTo<Feature>(vector: Vector<Feature>, length: number): Vector<Feature> {
  const factor = length / Math.sqrt(dot(vector, vector));
  return new Map(Array.from(vector, ([feature, weight]) => [feature, weight * factor]));
}

export function heaviest<Feature>(vector: Vector<Feature>, count: number): Vector<Feature> {
  const least = Float64Array.from(vector.values()).sort().at(-count) ?? 0;
  const kept = [...vector].filter(([, weight]) => weight >= least);
  return new Map(kept.sort((a, b) => b[1] - a[1]).slice(0, count));
}

/**
 * Remembers what `compute` gave for each text, until there are `most`, and then starts afresh.
 * For work as small as one word, keeping an order of use would cost more than it saves.
 */
export function memoize<Result>(most: number, compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const known = results.get(text);
    if (known !== undefined) return known;
    if (results.size === most) results.clear();
    // A part of a long text keeps all of it alive, so only a copy is kept.
    const copy = structuredClone(text);
    const result = compute(copy);
    results.set(copy, result);
    return result;
  };
}

/** A browser has no such gesture, and reads again whenever its tab regains focus. */
export function usePullToRefresh(): undefined {
  return undefined;
}

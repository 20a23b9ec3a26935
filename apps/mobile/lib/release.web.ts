/** The scripts' names hold their hashes. */
export const RELEASE = Array.from(document.scripts, (script) => script.src)
  .filter((src) => /\/(index|__common)-/.test(src))
  .join(' ');

const CHECK_EVERY_MS = 30 * 60 * 1000;
/** The navigator writes a new screen's address a moment after showing it, waiting up to 100 ms on the history. */
const ADDRESS_CATCH_UP_MS = 250;

let outdated = false;

/** Registers the service worker, which keeps the whole app for use offline. Plain HTTP has none. */
export function watchForReleases(): void {
  if (!('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let controlled = workers.controller !== null;
  workers.addEventListener('controllerchange', () => {
    outdated = controlled;
    controlled = true;
  });
  // Either fails while offline, and the next check makes up for it.
  const check = (): void => void workers.ready.then((ready) => ready.update()).catch(() => undefined);
  workers.register('/service-worker.js').catch(() => undefined);
  document.addEventListener('visibilitychange', check);
  setInterval(check, CHECK_EVERY_MS);
}

/** Reloads if a new release has been downloaded. Called between screens, so that it never interrupts typing. */
export function adoptNewRelease(): void {
  if (outdated) setTimeout(reloadScripts, ADDRESS_CATCH_UP_MS);
}

export function reloadScripts(): void {
  window.location.reload();
}

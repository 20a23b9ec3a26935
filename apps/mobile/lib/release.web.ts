/** The scripts' names hold their hashes. */
export const RELEASE = Array.from(document.scripts, (script) => script.src)
  .filter((src) => /\/(index|__common)-/.test(src))
  .join(' ');

const CHECK_EVERY_MS = 30 * 60 * 1000;

let registration: ServiceWorkerRegistration | undefined;
let replaced = false;
let adopting = false;

/** Registers the service worker, which keeps the whole app for use offline. Plain HTTP has none. */
export function watchForReleases(): void {
  if (!('serviceWorker' in navigator)) return;
  let controlled = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    replaced = controlled || adopting;
    controlled = true;
    if (adopting) reloadScripts();
  });
  const check = (): void => void registration?.update().catch(() => undefined);
  document.addEventListener('visibilitychange', check);
  setInterval(check, CHECK_EVERY_MS);
  navigator.serviceWorker.register('/service-worker.js').then(
    (registered) => {
      registration = registered;
      adoptNewRelease();
      check();
    },
    () => undefined,
  );
}

/** Switches to a release that has finished downloading. Call it only when no form can be open. */
export function adoptNewRelease(): void {
  if (replaced) return reloadScripts();
  if (!registration?.waiting || !registration.active) return;
  adopting = true;
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

export function reloadScripts(): void {
  window.location.reload();
}

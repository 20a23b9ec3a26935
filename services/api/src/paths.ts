import { fileURLToPath } from 'node:url';

// This file sits one folder below the package both as source and when bundled.
function inPackage(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

export const MIGRATIONS_DIR = inPackage('migrations');
export const BUNDLED_DATA_DIR = inPackage('data');
export const WEB_APP_DIR = inPackage('../../apps/mobile/dist');

/** The built script of `<name>.worker.ts`. */
export function workerScript(name: string): string {
  return inPackage(`dist/${name}.worker.js`);
}

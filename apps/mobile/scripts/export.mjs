import { execFileSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import workbox from 'workbox-build';

const root = path.dirname(import.meta.dirname);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;

function exportApp(...options) {
  execFileSync(process.execPath, [expo, 'export', ...options], {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
}

/** Every screen is kept, since a script that is missing offline would leave its screen blank. */
function writeServiceWorker(dist) {
  return workbox.generateSW({
    swDest: path.join(dist, 'service-worker.js'),
    globDirectory: dist,
    globPatterns: ['*.{html,svg,png,webmanifest}', '_expo/**/*.{js,css}', 'assets/*/.pnpm/**/*.{ttf,png}'],
    globIgnores: ['**/sentry-*.js'],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(api|public)\//, /^[^?]*\.\w+$/],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

if (process.argv[2] === 'phone') {
  // Hermes ships no compiler for Linux on Arm, and the bundles prove the imports without bytecode.
  exportApp('--platform', 'ios', '--platform', 'android', '--output-dir', 'dist-phone', '--no-bytecode');
} else {
  const dist = path.join(root, 'dist');
  exportApp('--platform', 'web', '--output-dir', 'dist');
  await writeServiceWorker(dist);
  const files = await readdir(dist, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(path.join(dist, file))),
  );
}

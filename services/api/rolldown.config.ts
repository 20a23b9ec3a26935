import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig } from 'rolldown';

const workers = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => [basename(path, '.ts'), `src/${path}`]);

export default defineConfig({
  input: { cli: 'src/cli.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  // Libraries are installed beside the bundle; only our own packages go into it.
  external: (id) => /^(@(?!rung\/|oxc-project\/)|[a-z][\w-]*(\/|$)|node:)/.test(id) && !id.startsWith('src/'),
  output: { dir: 'dist', cleanDir: true, sourcemap: true, keepNames: true },
});

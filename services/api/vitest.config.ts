import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [process.env.TEST_CLUSTER ? 'test/cluster/*.test.ts' : 'src/**/*.test.ts'],
    // These are about the embedded database, so a second run on a server would only repeat them.
    exclude: process.env.TEST_DATABASE_URL ? ['src/commands/serve.test.ts', '**/embedded/**'] : [],
    globalSetup: './test/prepare.ts',
    // Each file has its own server and database, so files can share a process and its loaded modules.
    isolate: false,
    execArgv: ['--expose-gc'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

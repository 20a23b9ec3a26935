import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [process.env.TEST_CLUSTER ? 'test/cluster/*.test.ts' : 'src/**/*.test.ts'],
    globalSetup: './test/build-server.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

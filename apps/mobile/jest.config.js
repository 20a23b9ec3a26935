const path = require('node:path');

function project(platform) {
  // A project cannot have watch plugins of its own.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/{app,components,lib,test}/**/*.test.{ts,tsx}'],
    testEnvironment: path.join(__dirname, 'test/support/environment.js'),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '\\.css$': '<rootDir>/test/support/no-styles.js', ...preset.moduleNameMapper },
    transformIgnorePatterns: [
      '/node_modules/(?!\\.pnpm|[^/]*(react-native|expo|navigation|nativewind|flyerhq|gorhom|shopify|likashefqet|sentry))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  testTimeout: 240_000,
  maxWorkers: 2,
};

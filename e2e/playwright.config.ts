import { defineConfig } from '@playwright/test';
import { findBrowser } from './support/browser.js';

const port = process.env.E2E_PORT ?? '3911';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    // It would download the whole app for every test. The offline tests turn it on.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: {
    command: 'node ../bin/rung.js serve --memory',
    env: { PORT: port, RATE_LIMITS: 'off' },
    url: `${baseURL}/api/v1/health`,
    timeout: 180_000,
  },
});

// Retakes the README's picture from a running `npm start`: node e2e/support/readme-picture.js [URL]
import { chromium } from '@playwright/test';
import { findBrowser } from './browser.js';
import { signInContext } from './sign-in.js';

const baseURL = process.argv[2] ?? 'http://127.0.0.1:3001';
const HEIGHT = 780;
const SCENES = [
  { audience: 'seeker', path: '/jobs', width: 390, ready: /Suggested for you/i },
  { audience: 'seeker', path: '/applications', width: 390, ready: /Next up/i },
  { audience: 'employer', path: '/candidates', width: 1280, ready: /Strong fit/, open: true },
];

const browser = await chromium.launch({ executablePath: findBrowser() });
const pictures = [];
for (const { audience, path, width, ready, open } of SCENES) {
  const context = await browser.newContext({ baseURL, viewport: { width, height: HEIGHT } });
  const { accounts } = await (await context.request.get('/api/v1/auth/samples')).json();
  await signInContext(
    context,
    accounts.find((account) => account.audience === audience),
  );
  const page = await context.newPage();
  await page.goto(path);
  await page.getByText(ready).first().waitFor();
  if (open) await page.getByText(ready).first().click({ force: true });
  await page.waitForTimeout(2000);
  pictures.push((await page.screenshot()).toString('base64'));
}

const sheet = await browser.newPage({ viewport: { width: 2100, height: 900 } });
const images = pictures.map(
  (picture) => `<img style="border-radius:16px" src="data:image/png;base64,${picture}">`,
);
await sheet.setContent(
  `<main style="display:inline-flex;gap:24px;padding:24px;background:#1a2744">${images.join('')}</main>`,
);
await sheet
  .locator('main')
  .screenshot({ path: new URL('../../docs/images/rung.png', import.meta.url).pathname });
await browser.close();

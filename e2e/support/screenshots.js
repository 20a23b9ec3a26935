import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { chromium } from '@playwright/test';
import { findBrowser } from './browser.js';
import { signInContext } from './sign-in.js';

const USAGE = `Pictures screens of a running server at 390 and 1280 px, light and dark, and lists what axe finds.
Usage: node e2e/support/screenshots.js --out DIR [--url URL] [--as WHO] [--click NAME]... PATH...
WHO is seeker (the default), professional or employer from the sample data, guest, or EMAIL:PASSWORD.`;

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string' },
    url: { type: 'string', default: 'http://127.0.0.1:3001' },
    as: { type: 'string', default: 'seeker' },
    click: { type: 'string', multiple: true, default: [] },
  },
});
if (!options.out || paths.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

async function credentials(context) {
  const [email, password] = options.as.split(':');
  if (password) return { email, password };
  const { accounts } = await (await context.request.get('/api/v1/auth/samples')).json();
  return accounts.find(({ audience }) => audience === options.as);
}

async function settle(page) {
  await page.getByRole('main').waitFor();
  await page.waitForTimeout(500);
  await page
    .getByRole('progressbar', { name: 'Loading' })
    .first()
    .waitFor({ state: 'hidden', timeout: 8000 })
    .catch(() => console.log('Still loading.'));
  await page.waitForTimeout(300);
}

async function capture(page, path, width) {
  await page.goto(path);
  await settle(page);
  for (const name of options.click) {
    await page.getByRole('button', { name }).or(page.getByRole('tab', { name })).first().click();
    await settle(page);
  }
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(200);
    const file = `${options.out}/${[path, ...options.click].join('-').replace(/\W+/g, '-').slice(1)}-${width}-${colorScheme}.png`;
    await page.screenshot({ path: file });
    console.log(file);
    const { violations } = await new AxeBuilder({ page }).analyze();
    for (const { id, impact, nodes } of violations)
      if (impact === 'serious' || impact === 'critical')
        console.log(`  axe ${id}: ${nodes[0].html.slice(0, 300)}\n  ${nodes[0].failureSummary}`);
  }
}

mkdirSync(options.out, { recursive: true });
const browser = await chromium.launch({ executablePath: findBrowser() });
for (const viewport of [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  const context = await browser.newContext({
    baseURL: options.url,
    viewport,
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  if (options.as !== 'guest') await signInContext(context, await credentials(context));
  const page = await context.newPage();
  page.on('pageerror', (error) => console.log(`  uncaught: ${error.stack}`));
  for (const path of paths) await capture(page, path, viewport.width);
  await context.close();
}
await browser.close();

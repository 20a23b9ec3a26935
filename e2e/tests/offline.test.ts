import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { applicationRoutes } from '@rung/shared/applications';
import { postRoutes } from '@rung/shared/posts';
import { chooseFiles, expect, expectAccessible, shown, test } from '../support';
import { signInContext } from '../support/sign-in.js';

const PHOTO = readFileSync(new URL('../../apps/mobile/public/icon-192.png', import.meta.url));
const INSTALLED = { serviceWorkers: 'allow' } as const;

const keptOffline = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null), { timeout: 60_000 })
    .toBe(true);

/** What the app has stored in IndexedDB, as one text. */
const stored = (page: Page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        const opening = indexedDB.open('rung');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('records').objectStore('records').getAll();
          reading.onsuccess = () => resolve(reading.result.join());
        };
      }),
  );

async function compose(page: Page, text: string) {
  await page.goto('/compose');
  await page.getByRole('textbox', { name: 'Post', exact: true }).fill(text);
}

test('acceptance 9: a post with three photos is queued offline, survives a reload and appears on reconnecting', async ({
  world,
  openAs,
}) => {
  const member = await world.member();
  await member.call(postRoutes.publish, { body: { text: 'Written last week' } });
  const page = await openAs(member, '/feed', INSTALLED);
  await keptOffline(page);
  await expect.poll(() => stored(page)).toContain('Written last week');

  await page.context().setOffline(true);
  await compose(page, 'From the tunnel');
  await chooseFiles(
    page,
    'Add photos',
    [1, 2, 3].map((number) => ({ name: `${number}.png`, mimeType: 'image/png', buffer: PHOTO })),
  );
  await expect(page.getByRole('button', { name: /^Remove photo/i })).toHaveCount(3);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  await page.reload();
  for (const text of [/^Offline$/, 'Written last week', 'From the tunnel', 'Waiting to send'])
    await expect(shown(page, text)).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /^View photo \d of 3/ })).toHaveCount(3);
  await expect(shown(page, 'Waiting to send')).toHaveCount(0);
  expect((await member.call(postRoutes.feed)).items.map(({ media }) => media.length)).toEqual([3, 0]);
});

test('Profile, applications and a job saved just now show offline without having been opened', async ({
  world,
  openAs,
}) => {
  const [admin, member] = await Promise.all([world.member(), world.member()]);
  const [applied, saved] = [
    await world.vacancy(admin, { title: 'Harbour pilot' }),
    await world.vacancy(admin, { title: 'Lock keeper' }),
  ];
  await member.call(applicationRoutes.submit, {
    body: { vacancyId: applied.id, fieldId: member.fields[0].id },
  });
  const page = await openAs(member, `/jobs/${saved.id}`, INSTALLED);
  await keptOffline(page);
  await expect.poll(() => stored(page)).toContain('group=submitted');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(() => stored(page)).toContain('group=saved');

  await page.context().setOffline(true);
  for (const [path, text] of [
    ['/applications', 'Harbour pilot'],
    ['/applications?tab=saved', 'Lock keeper'],
    ['/profile', 'Edit profile'],
  ]) {
    await page.goto(path);
    for (const wanted of [/^Offline$/, text]) await expect(shown(page, wanted)).toBeVisible();
  }
});

test('two tabs send a queued post once', async ({ world, openAs }) => {
  const page = await openAs(await world.member(), '/feed');
  const context = page.context();
  const other = await context.newPage();
  await other.goto('/feed');
  await expect(shown(other, 'No posts yet')).toBeVisible();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await page
    .getByRole('button', { name: /post|share/i })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Post', exact: true }).fill('Said once');
  let sends = 0;
  context.on(
    'request',
    (request) => void (request.method() === 'POST' && request.url().endsWith('/posts') && sends++),
  );

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(shown(other, 'Waiting to send')).toBeVisible();
  await context.setOffline(false);
  for (const tab of [page, other]) {
    await expect(shown(tab, 'Waiting to send')).toHaveCount(0);
    await expect(shown(tab, 'Said once')).toBeVisible();
  }
  expect(sends).toBe(1);
});

test('a new release is taken up on the next change of screen', async ({ world, openAs }) => {
  const page = await openAs(await world.member(), '/feed', INSTALLED);
  await keptOffline(page);
  // The same worker under another address is a new release to the browser.
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        navigator.serviceWorker.addEventListener('controllerchange', () => resolve(null));
        void navigator.serviceWorker.register('/service-worker.js?release=2');
      }),
  );

  const reloaded = page.waitForEvent('load');
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await reloaded;
  await expect(page.getByRole('searchbox', { name: 'Search jobs' })).toBeVisible();
});

/** The DSN names another origin than the app's, so the content security policy has to let it through. */
const withSentry = test.extend({
  baseURL: async ({ baseURL }, use) => {
    const port = String(Number(new URL(baseURL).port) + 1);
    const env = { ...process.env, PORT: port, SENTRY_DSN: `http://key@localhost:${port}/7` };
    const server = spawn(process.execPath, ['../bin/rung.js', 'serve', '--memory'], { env, stdio: 'ignore' });
    const url = `http://127.0.0.1:${port}`;
    try {
      await expect(() => fetch(`${url}/api/v1/health`)).toPass({ timeout: 90_000 });
      await use(url);
    } finally {
      server.kill();
    }
  },
});

withSentry(
  "a failed call and a crash are reported with the member's id and nothing else of theirs",
  async ({ world, page, context }) => {
    const member = await world.member();
    const reports: string[] = [];
    await signInContext(context, member);
    await page.route(
      '**/api/7/envelope/**',
      (route) => (reports.push(route.request().postData()), route.fulfill({ json: {} })),
    );
    await page.route('**/api/v1/vacancies?*', (route) =>
      route.fulfill({ status: 500, json: { code: 'x', message: member.email } }),
    );
    await page.goto('/jobs?q=secret');

    await expect(async () => {
      await page.getByRole('button', { name: 'Retry', exact: true }).first().click();
      await expect.poll(() => reports.join(), { timeout: 3000 }).toContain('GET /vacancies failed: 500');
    }).toPass();
    await page.evaluate(() => void setTimeout(() => JSON.parse('{')));
    await expect.poll(() => reports.join()).toContain('SyntaxError');

    for (const report of reports) {
      const event = JSON.parse(report.split('\n')[2]);
      expect(event.user).toEqual({ id: member.id });
      expect(report).not.toMatch(
        new RegExp(`secret|${member.email}|${member.displayName}|breadcrumbs|User-Agent`),
      );
    }
  },
);

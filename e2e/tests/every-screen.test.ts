import { accountRoutes } from '@rung/shared/accounts';
import { clientFor, expect, PASSWORD, test, uniqueWord, WIDE } from '../support';
import { DECLARED_SCREENS } from '../support/declared-screens';
import { accessFaults, wordingFaults } from '../support/faults';
import { readSampleWorld, visitorOf } from '../support/sample-links';
import { startSampleServer } from '../support/sample-server';
import { signInContext } from '../support/sign-in.js';

// One worker and one sample server serve them all.
test.describe.configure({ mode: 'default', timeout: 600_000 });

let server;
test.beforeAll(async () => void (server = await startSampleServer()));
test.afterAll(() => server.stop());

async function newcomer(request) {
  const body = { email: `${uniqueWord()}@example.test`, password: PASSWORD };
  await clientFor(request)(accountRoutes.signUp, { body });
  return body;
}

/** Gives a function that waits until nothing is being fetched and no skeleton shows. */
function watchLoading(page) {
  const open = new Set();
  page.on('request', (request) => request.resourceType() === 'fetch' && open.add(request));
  page.on('requestfinished', (request) => open.delete(request));
  page.on('requestfailed', (request) => open.delete(request));
  page.on('load', () => open.clear());
  // A long list keeps one at its end, out of sight.
  const skeletons = () =>
    page.$$eval(
      '[role=progressbar][aria-label=Loading]',
      (all) =>
        all.filter(
          (one) =>
            one.getBoundingClientRect().top < innerHeight &&
            one.checkVisibility({ visibilityProperty: true }),
        ).length,
    );
  return () => expect.poll(async () => (await skeletons()) + open.size, { intervals: [50] }).toBe(0);
}

async function switchTheme(page) {
  const dark = await page.evaluate(() => document.documentElement.style.colorScheme === 'dark');
  const colorScheme = dark ? 'light' : 'dark';
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
}

async function faultsShowing(page) {
  const failed = await page.getByText(/^(This did not load|Not available|Can't connect)$/).allInnerTexts();
  const faults = [...failed, ...(await wordingFaults(page)), ...(await accessFaults(page))];
  await switchTheme(page);
  return [...faults, ...(await accessFaults(page, ['color-contrast']))];
}

for (const visitor of ['guest', 'newcomer', 'seeker', 'professional', 'employer']) {
  test(`every screen of the ${visitor} is accessible in both themes, and shows no code`, async ({
    browser,
    playwright,
  }) => {
    const { members, linkTo } = await readSampleWorld(
      await playwright.request.newContext({ baseURL: server.url }),
    );
    const context = await browser.newContext({ baseURL: server.url, ...(visitor === 'employer' && WIDE) });
    if (visitor !== 'guest')
      await signInContext(context, members[visitor] ?? (await newcomer(context.request)));
    const page = await context.newPage();
    const loaded = watchLoading(page);
    const logged = [];
    page.on('pageerror', (error) => logged.push(`uncaught: ${error.stack}`));
    page.on('console', (message) => {
      if (message.type() === 'error') logged.push(`console: ${message.text()} ${message.location().url}`);
    });

    const screens = DECLARED_SCREENS.filter((screen) => visitorOf(screen) === visitor);
    expect(screens).not.toEqual([]);
    for (const screen of screens) {
      await page.goto(linkTo(screen));
      await expect(page).toHaveTitle(`${screen.title} · Rung`);
      await loaded();
      const faults = await faultsShowing(page);
      expect.soft([...faults, ...logged.splice(0)], screen.name).toEqual([]);
    }
    await context.close();
  });
}

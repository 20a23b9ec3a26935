import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { accessFaults } from './faults';
import { signInContext } from './sign-in.js';
import { World, type TestFile } from './world';

export { expect };
export * from './world';

export const WIDE = { viewport: { width: 1280, height: 800 } };

interface Fixtures {
  world: World;
  /** Opens a path signed in, in a browser of that member's own. An uncaught error there fails the test. */
  openAs: (
    member: { email: string; password: string },
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  world: ({ request }, use) => use(new World(request)),
  openAs: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (member, path = '/feed', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
      await signInContext(context, member);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Screens behind the one showing stay in the page, so plain `getByText` can find their text too. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** A button that is showing. A string is its whole name. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

/** A text box that is showing. A string is its whole label. */
export const box = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true }).filter({ visible: true });

export async function chooseFiles(page: Page, buttonName: string | RegExp, files: TestFile[] | string[]) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(files);
}

export async function expectAccessible(page: Page) {
  expect(await accessFaults(page)).toEqual([]);
}

import type { Page } from '@playwright/test';
import { vacancyRoutes } from '@rung/shared/vacancies';
import { expect, expectAccessible, shown, test, uniqueWord } from '../support';

const card = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title},`) });

test('a mistyped search is corrected, filtered by pay, and saved', async ({ world, openAs }) => {
  const admin = await world.member();
  const word = uniqueWord();
  await world.vacancy(admin, { title: `Civil Engineer ${word}`, salaryMin: 30, salaryPeriod: 'hour' });
  await world.vacancy(admin, { title: `Junior Civil Engineer ${word}`, salaryMin: 40_000 });
  const page = await openAs(await world.member(), '/jobs');
  const results = page.getByRole('button', { name: new RegExp(`^Save .*${word}`) });

  await page.getByRole('searchbox', { name: 'Search jobs' }).fill(`${word} civil enginer`);
  await expect(shown(page, `Showing results for ${word} civil engineer`)).toBeVisible();
  await expect(results).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Minimum pay a year').fill('62,000');
  await page.getByRole('radio', { name: 'Part-time' }).click();
  await page.getByRole('button', { name: 'Show jobs' }).click();
  await page.getByRole('button', { name: 'Drop “Part-time”' }).click();
  await expect(results).toHaveCount(1);
  await page.getByRole('button', { name: 'Save search' }).click();
  await expect(page.getByRole('button', { name: 'Search saved' })).toBeVisible();

  await results.click();
  await card(page, `Civil Engineer ${word}`).click();
  await expect(shown(page, 'From 62,400 / year at full time')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved', exact: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('button', { name: `Unsave Civil Engineer ${word}` })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('surveyor');
  await expect(shown(page, 'Connect to search')).toBeVisible();
});

test('the list loads more on scrolling, and keeps its place', async ({ world, openAs }) => {
  const admin = await world.member();
  const word = uniqueWord();
  const { orgId } = await world.vacancy(admin, { title: `Oldest ${word}` });
  await Promise.all(
    Array.from({ length: 24 }, () => world.vacancy(admin, { orgId, title: `Newer ${word}` })),
  );
  const page = await openAs(await world.member(), `/jobs?q=${word}`);
  const oldest = card(page, `Oldest ${word}`);

  await card(page, `Newer ${word}`).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass();
  await oldest.click();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: `Save Oldest ${word}` })).toBeInViewport();
});

test('acceptance 8: a closed vacancy shows "Closed", and Apply is disabled', async ({ world, openAs }) => {
  const admin = await world.member();
  const { id } = await world.vacancy(admin);
  await admin.call(vacancyRoutes.close, { params: { id } });
  const page = await openAs(await world.member(), `/jobs/${id}`);
  await expect(shown(page, /^Closed$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply', exact: true })).toBeDisabled();
  await expectAccessible(page);
});

test("a closing time is shown in the reader's zone", async ({ world, openAs }) => {
  const admin = await world.member();
  const { id } = await world.vacancy(admin);
  await admin.call(vacancyRoutes.update, { params: { id }, body: { closesAt: '2099-01-15T23:59:00-08:00' } });
  const page = await openAs(await world.member(), `/jobs/${id}`, { timezoneId: 'America/New_York' });
  await expect(shown(page, 'Closes Fri 16 Jan 2099, 02:59, your time')).toBeVisible();
});

test('Search finds a person, an organization and a job, and opens one', async ({ world, openAs }) => {
  const word = uniqueWord();
  const admin = await world.member({ displayName: `Noor ${word}` });
  const { id: orgId } = await world.organization(admin, `${word} Mills`);
  const job = await world.vacancy(admin, { orgId, title: 'Miller' });
  const page = await openAs(await world.member(), '/search');
  await page.getByRole('searchbox', { name: 'Search Rung' }).fill(word);
  await expect(shown(page, `Noor ${word}`)).toBeVisible();
  await expect(shown(page, new RegExp(`^${word} Mills$`))).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Miller' }).click();
  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

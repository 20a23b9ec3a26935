import { vacancyRoutes } from '@rung/shared/vacancies';
import {
  box,
  button,
  chooseFiles,
  expect,
  expectAccessible,
  PASSWORD,
  shown,
  test,
  uniqueWord,
  WIDE,
} from '../support';

test('acceptance 3: an admin creates a vacancy and publishes it, and a member finds it', async ({
  world,
  openAs,
}) => {
  const admin = await world.member({ audience: 'employer' });
  const word = uniqueWord();
  const title = `Surveyor ${word}`;
  const page = await openAs(admin, '/vacancies');
  await button(page, 'Create your organization').click();
  await box(page, 'Name').fill(`Works ${uniqueWord()}`);
  await box(page, 'Location').fill('Leeds');
  await button(page, 'Create organization').click();

  await box(page, 'Job title').fill(title);
  await expect(box(page, 'Location')).toHaveValue('Leeds');
  await box(page, 'Description').fill('Measure land.\n- Use AutoCAD');
  await box(page, 'Amount or range').fill('lots');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'Enter an amount or a range')).toBeVisible();
  await box(page, 'Amount or range').fill('£55-70k');
  await expectAccessible(page);
  await page.reload();
  await expect(box(page, 'Currency')).toHaveValue('GBP');
  await button(page, 'Save draft').click();

  await button(page, `Edit ${title}`).click();
  await button(page, 'Publish').click();
  await expect(page).toHaveURL(/candidates\?vacancyId=/);
  const { items } = await admin.call(vacancyRoutes.mine);
  expect(items).toMatchObject([{ status: 'open', publishedAt: expect.any(String) }]);

  const jobs = await openAs(await world.member(), '/jobs');
  await jobs.getByRole('searchbox').fill(word);
  await expect(
    jobs.getByRole('button', { name: new RegExp(`^${title}.*£55,000 – £70,000 / year`) }),
  ).toBeVisible();
});

test('an admin maps a column, settles a date and imports a file', async ({ world, openAs }) => {
  const admin = await world.member();
  await world.organization(admin);
  const page = await openAs(admin, '/vacancies/import', WIDE);
  const buffer = Buffer.from('Stelle;City;Deadline\nKoch;Köln;03/04/2099\nBäcker;Bonn;soon\n');
  await chooseFiles(page, 'Choose a file', [{ name: 'jobs.csv', mimeType: 'text/csv', buffer }]);
  await button(page, 'Title: Choose').click();
  await page.getByRole('radio', { name: /^Stelle/ }).click();
  await button(page, '3 Apr 2099').click();
  await expect(shown(page, 'Deadline: "soon" is not a date.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 draft').click();
  await button(page, 'See vacancies').click();
  await expect(button(page, 'Koch, Draft')).toBeVisible();
});

test('an invited admin accepts, and can then leave', async ({ world, openAs }) => {
  const [founder, colleague] = [await world.member(), await world.member()];
  const { id } = await world.organization(founder);
  const team = await openAs(founder, `/organizations/${id}/team`);
  await button(team, 'Invite an admin').click();
  await team.getByRole('searchbox').fill(colleague.displayName);
  await button(team, `Invite ${colleague.displayName}`).click();
  await expect(button(team, `Take back: ${colleague.displayName}`)).toBeVisible();

  const page = await openAs(colleague, `/organizations/${id}`);
  await button(page, 'Accept').click();
  await expect(page).toHaveURL('/vacancies');
  await button(page, 'Team').click();
  await button(page, `Leave: ${colleague.displayName}`).click();
  await button(page, 'Leave').click();
  await expect(shown(page, 'Start with your organization')).toBeVisible();
});

test('Apply on a public page leads through sign-up to a Feed that offers the job', async ({
  page,
  world,
}) => {
  const { id, title } = await world.vacancy(await world.member());
  await page.goto(`/public/jobs/${id}`);
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Apply' }).click();
  await box(page, 'Email').fill(`${uniqueWord()}@example.test`);
  await box(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await box(page, 'Display name').fill('Noor Haddad');
  await button(page, 'Continue').click();
  await box(page, 'Professional fields').fill('Engineering');
  await button(page, 'Finish').click();

  await expect(page).toHaveURL('/feed');
  await button(page, `Apply for ${title}`).click();
  await expect(page).toHaveURL(`/jobs/${id}/apply`);
});

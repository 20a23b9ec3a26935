import type { Page } from '@playwright/test';
import { applicationRoutes } from '@rung/shared/applications';
import { cvRoutes } from '@rung/shared/cvs';
import { mediaRoutes } from '@rung/shared/media';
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
} from '../support';

const CV = {
  name: 'ada-cv.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

const applyButton = (page: Page) => page.getByRole('button', { name: 'Apply', exact: true });
const submit = (page: Page) => page.getByRole('button', { name: 'Submit application' }).click();

test('acceptance 4: applying with a cover note is listed as submitted', async ({ world, openAs }) => {
  const [admin, member] = await Promise.all([world.member(), world.member()]);
  const question = { text: 'Can you drive?', kind: 'yesNo' as const, choices: [], required: true };
  const job = await world.vacancy(admin, { questions: [question] });
  const note = 'I build bridges. '.repeat(88).trim();
  const page = await openAs(member, `/jobs/${job.id}`);
  await applyButton(page).click();
  await page.getByRole('textbox', { name: 'Cover note' }).fill(note);
  await chooseFiles(page, 'Attach a file', [CV]);
  await expect(shown(page, CV.name)).toBeVisible();
  await submit(page);
  await expect(shown(page, 'Answer this question.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Cover note' })).toHaveValue(note);
  await page.getByRole('radio', { name: 'Yes' }).click();
  await expectAccessible(page);
  await submit(page);

  await expect(page).toHaveURL('/applications');
  await expect(shown(page, job.title).first()).toBeVisible();
  await expect(shown(page, /^Submitted/).first()).toBeVisible();
  expect((await member.call(applicationRoutes.mine)).items).toMatchObject([
    { status: 'submitted', coverNote: note, cvName: CV.name, answers: [{ value: true }] },
  ]);
  await page.goto(`/jobs/${job.id}`);
  await expect(shown(page, /^Submitted$/)).toBeVisible();
  await expect(applyButton(page)).toHaveCount(0);
});

test('three taps apply with the best field and the last CV', async ({ world, openAs }) => {
  const member = await world.member({ fields: ['Carpentry', 'Nursing'] });
  const { url } = await member.call(mediaRoutes.upload, { file: CV });
  await member.call(cvRoutes.add, { body: { url } });
  const word = uniqueWord();
  const job = await world.vacancy(await world.member(), { title: `Nurse ${word}`, fieldTags: ['Nursing'] });
  const page = await openAs(member, `/jobs?q=${word}`);

  await page.getByRole('button', { name: `${job.title},` }).click();
  await applyButton(page).click();
  await submit(page);
  await expect(page).toHaveURL('/applications');
  expect((await member.call(applicationRoutes.mine)).items).toMatchObject([
    { fieldName: 'Nursing', cvUrl: url },
  ]);
});

test('acceptance 5: a second application is blocked as "Already applied"', async ({ world, openAs }) => {
  const member = await world.member();
  const { id } = await world.vacancy(await world.member());
  const page = await openAs(member, `/jobs/${id}/apply`);
  await page.getByRole('textbox', { name: 'Cover note' }).fill('From a second device.');
  // The page is kept from hearing of the first application, so that it really tries a second.
  await page.route(`**/api/v1/vacancies/${id}`, (route) => route.abort());
  await member.call(applicationRoutes.submit, { body: { vacancyId: id, fieldId: member.fields[0].id } });
  await submit(page);
  await expect(shown(page, /Already applied/).first()).toBeVisible();
  expect((await member.call(applicationRoutes.mine)).items).toHaveLength(1);

  await page.unrouteAll();
  await page.reload();
  await expect(shown(page, /^Already applied$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit application' })).toHaveCount(0);
});

test('a newcomer who came for a job is offered it, even after a reload in onboarding', async ({
  page,
  world,
}) => {
  const job = await world.vacancy(await world.member());
  await page.goto(`/public/jobs/${job.id}`);
  await page
    .getByRole('link', { name: /^Apply/ })
    .first()
    .click();
  await box(page, 'Email').fill(`${uniqueWord()}@example.test`);
  await box(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await box(page, 'Display name').fill('Noor Haddad');
  await button(page, 'Continue').click();

  await page.reload();
  await box(page, 'Display name').fill('Noor Haddad');
  await button(page, 'Continue').click();
  await box(page, 'Professional fields').fill('Engineering');
  await button(page, 'Finish').click();
  await button(page, `Apply for ${job.title}`).click();
  await expect(shown(page, 'Engineering has no experience or skills yet.')).toBeVisible();
  await submit(page);
  await expect(button(page, new RegExp(`^${job.title}, .*Submitted`))).toBeInViewport();
});

test('an unsent application to a vacancy that closes is refused, and its note kept', async ({
  world,
  openAs,
}) => {
  const admin = await world.member();
  const job = await world.vacancy(admin);
  const page = await openAs(await world.member(), `/jobs/${job.id}/apply`);
  await page.getByRole('textbox', { name: 'Cover note' }).fill('Written on the train.');
  await page.route('**/api/v1/applications', (route) => route.abort());
  await submit(page);
  await expect(shown(page, 'Waiting to send')).toBeVisible();

  await admin.call(vacancyRoutes.close, { params: { id: job.id } });
  await page.unrouteAll();
  await page.goto(`/jobs/${job.id}`);
  await expect(shown(page, /was not sent\. Closed/)).toBeVisible();
  await expect(shown(page, 'Written on the train.')).toBeVisible();
});

import { applicationRoutes } from '@rung/shared/applications';
import { jobRoutes } from '@rung/shared/jobs';
import { organizationRoutes } from '@rung/shared/organizations';
import { entryRoutes, memberRoutes } from '@rung/shared/profiles';
import { vacancyRoutes } from '@rung/shared/vacancies';
import { box, button, chooseFiles, expect, shown, test, uniqueWord } from '../support';

async function press(page, ...names) {
  for (const name of names) await button(page, name).last().click();
}

async function picture(page) {
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 80, height: 80 } });
  return { name: 'picture.png', mimeType: 'image/png', buffer };
}

test('a profile takes a photo and a certificate, and is reordered, copied, renamed and pruned', async ({
  world,
  openAs,
}) => {
  const member = await world.member({ fields: ['Nursing', 'Baking'] });
  for (const [kind, title] of [
    ['experience', 'Ward A'],
    ['experience', 'Ward B'],
    ['certificate', 'First aid'],
  ] as const) {
    await member.call(entryRoutes.add, { params: { id: member.fields[0].id }, body: { kind, title } });
  }
  const profile = () => member.call(memberRoutes.profile, { params: { id: member.id } });
  const outline = async () =>
    (await profile()).fields.map(({ name, entries }) => [name, ...entries.map(({ title }) => title)].join());
  const page = await openAs(member, '/profile/edit');

  await page.getByRole('button', { name: /^About you/ }).click();
  await chooseFiles(page, 'Choose photo', [await picture(page)]);
  await expect(button(page, 'Change photo')).toBeEnabled();
  await press(page, 'Save');
  await page.getByRole('button', { name: /^Edit First aid/ }).click();
  await chooseFiles(page, 'Choose file', [await picture(page)]);
  await expect(button(page, 'Change file')).toBeEnabled();
  await press(page, 'Save');
  await expect(shown(page, 'File attached')).toBeVisible();
  expect((await profile()).photoUrl).toMatch(/media/);

  await press(page, 'More for Ward B', 'Move up', 'More for Ward A', 'Copy to Baking');
  await expect.poll(outline).toEqual(['Nursing,Ward B,Ward A,First aid', 'Baking,Ward A']);
  await press(page, 'More for Nursing', 'Rename');
  await box(page, 'Field name').fill('Care');
  await press(page, 'Save', 'More for Care', 'Delete', 'Delete field');
  await expect.poll(outline).toEqual(['Baking,Ward A']);
});

test('an organization takes a logo, and a vacancy a question and a closing time', async ({
  world,
  openAs,
}) => {
  const admin = await world.member({ audience: 'employer' });
  const { id: orgId } = await world.organization(admin);
  const { id } = await admin.call(vacancyRoutes.create, { body: { orgId, title: 'Driver' } });
  const page = await openAs(admin, `/organizations/${orgId}/edit`, { timezoneId: 'America/Los_Angeles' });
  await chooseFiles(page, 'Choose photo', [await picture(page)]);
  await expect(button(page, 'Change photo')).toBeEnabled();
  await press(page, 'Save');
  await expect
    .poll(async () => (await admin.call(organizationRoutes.page, { params: { id: orgId } })).logoUrl)
    .toMatch(/media/);

  await page.goto(`/vacancies/${id}/edit`);
  await page.getByLabel('Closing time', { exact: true }).fill('2099-03-01T23:59');
  await press(page, 'Add a question');
  await box(page, 'Question').fill('Can you drive?');
  await press(page, 'Save question', 'Publish');
  await expect
    .poll(() => admin.call(jobRoutes.detail, { params: { id } }))
    .toMatchObject({
      status: 'open',
      closesAt: '2099-03-02T07:59:00.000Z',
      questions: [{ text: 'Can you drive?' }],
    });
});

test('a suggestion is turned down and brought back, then applied for with the profile as its CV', async ({
  world,
  openAs,
}) => {
  const field = uniqueWord();
  const member = await world.member({ fields: [field] });
  const { id, title } = await world.vacancy(await world.member(), { title: field, fieldTags: [field] });
  const page = await openAs(member, '/jobs');
  await press(page, `Not for me: ${title}`);
  await expect(button(page, `Not for me: ${title}`)).toHaveCount(0);
  await press(page, 'Undo');
  await expect(button(page, `Not for me: ${title}`)).toBeVisible();

  await page.goto(`/jobs/${id}/apply`);
  await page.getByRole('button', { name: /^Use my profile/ }).click();
  await expect(page.getByRole('button', { name: /^Remove / })).toBeVisible();
  await press(page, 'Submit application');
  await expect
    .poll(async () => (await member.call(applicationRoutes.mine)).items[0]?.cvName)
    .toMatch(/\.pdf$/);
});

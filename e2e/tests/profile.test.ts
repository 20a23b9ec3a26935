import { cvRoutes } from '@rung/shared/cvs';
import { entryRoutes, memberRoutes } from '@rung/shared/profiles';
import { chooseFiles, expect, expectAccessible, PASSWORD, shown, test, uniqueWord } from '../support';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const type = (page, name, text) => page.getByRole('textbox', { name }).fill(text);
const profileOf = (member) => member.call(memberRoutes.profile, { params: { id: member.id } });

async function save(page) {
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('acceptance 2: a second field gets its own tab, and its skill appears only there', async ({
  world,
  openAs,
}) => {
  const page = await openAs(await world.member({ fields: ['Nursing'] }), '/profile');
  await press(page, 'Edit profile');
  await press(page, 'Add field');
  await type(page, 'Field name', 'Data Analysis');
  await save(page);
  await press(page, 'Add skill');
  await type(page, 'Skill', 'Postgre');
  await press(page, 'PostgreSQL');
  await save(page);
  await expectAccessible(page);
  await press(page, 'Done');

  const tabs = page.getByRole('tablist', { name: 'Professional fields' }).getByRole('tab');
  await expect(page.getByRole('button', { name: 'My CVs' })).toBeVisible();
  await expect(tabs).toHaveText(['Nursing', 'Data Analysis']);
  await tabs.last().click();
  await expect(shown(page, 'PostgreSQL')).toBeVisible();
  await tabs.first().click();
  await expect(shown(page, 'PostgreSQL')).toHaveCount(0);
  await expectAccessible(page);
});

test('a start date stays put when it is saved in Los Angeles and then in Auckland', async ({
  world,
  openAs,
}) => {
  const member = await world.member();
  const body = { kind: 'experience', title: 'Nurse', startDate: '2021-03-01' } as const;
  await member.call(entryRoutes.add, { params: { id: member.fields[0].id }, body });
  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
    const page = await openAs(member, '/profile/edit', { timezoneId });
    for (const description of ['Days', 'Nights']) {
      await press(page, 'Edit Nurse');
      await expect(page.getByRole('button', { name: 'Start month: March' })).toBeVisible();
      await type(page, 'What you did', description);
      await save(page);
      await expect(shown(page, 'Mar 2021 – Present')).toBeVisible();
    }
  }
  expect((await profileOf(member)).fields[0].entries).toMatchObject([{ ...body, description: 'Nights' }]);
});

test('a CV read in onboarding is reviewed, corrected and split between fields', async ({ page }) => {
  const resume = {
    basics: { name: 'Noor Haddad', label: 'Staff nurse' },
    work: [{ name: 'Oakview', position: 'Nurze', startDate: '2019-04' }],
    skills: [{ name: 'Wound Care' }, { name: 'Juggling' }],
  };
  await page.goto('/sign-up');
  await type(page, 'Email', `${uniqueWord()}@example.test`);
  await type(page, 'Password', PASSWORD);
  await press(page, 'Create account');
  await chooseFiles(page, 'Import a CV', [
    { name: 'resume.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(resume)) },
  ]);
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Noor Haddad');
  await press(page, 'Continue');
  for (const field of ['Teaching', 'Nursing']) {
    await type(page, 'Professional fields', field);
    await page.keyboard.press('Enter');
  }
  await press(page, 'Finish');

  await page.getByRole('checkbox', { name: 'Juggling' }).click();
  await expectAccessible(page);
  await press(page, 'Edit Nurze');
  await type(page, 'Job title', 'Nurse');
  await save(page);
  const goesTo = (entry, name) =>
    page.getByRole('group', { name: `Fields for ${entry}` }).getByRole('checkbox', { name });
  await expect(goesTo('Nurse', 'Teaching')).not.toBeChecked();
  await goesTo('Wound Care', 'Teaching').click();
  await press(page, 'Add 2 entries');
  await expect(shown(page, 'Added 1 entry to Teaching and 2 entries to Nursing.')).toBeVisible();
  await expect(shown(page, /^Wound Care$/)).toBeVisible();
  await page.getByRole('tab', { name: 'Nursing' }).click();
  await expect(shown(page, /^Nurse$/)).toBeVisible();
  await expect(shown(page, 'Apr 2019 – Present')).toBeVisible();
});

test('a damaged PDF is named as such, and can still be kept as a CV', async ({ world, openAs }) => {
  const member = await world.member();
  const page = await openAs(member, '/profile/import');
  await chooseFiles(page, 'Choose a file', [
    { name: 'Old.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\ncut short') },
  ]);
  await expect(shown(page, 'This file is damaged')).toBeVisible();
  await press(page, 'Keep it as a CV anyway');
  await press(page, 'Edit Old');
  await page.getByRole('checkbox', { name: 'Engineering' }).click();
  await save(page);
  await expect(shown(page, 'Default for Engineering')).toBeVisible();
  expect((await member.call(cvRoutes.mine)).items).toMatchObject([{ fileName: 'Old.pdf' }]);
});

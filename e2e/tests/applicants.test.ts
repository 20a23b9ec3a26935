import { applicationRoutes } from '@rung/shared/applications';
import { chatRoutes } from '@rung/shared/chat';
import { hiringRoutes } from '@rung/shared/hiring';
import { box, button, expect, expectAccessible, shown, test, WIDE, type World } from '../support';

async function vacancyWith(world: World, names: string[]) {
  const [admin, ...members] = await Promise.all([
    world.member(),
    ...names.map((displayName) => world.member({ displayName })),
  ]);
  const vacancy = await world.vacancy(admin);
  const applicants = [];
  for (const member of members) {
    const body = {
      vacancyId: vacancy.id,
      fieldId: member.fields[0].id,
      coverNote: `Regards, ${member.displayName}`,
    };
    const { id } = await member.call(applicationRoutes.submit, { body });
    const status = async () => (await member.call(applicationRoutes.detail, { params: { id } })).status;
    applicants.push({ ...member, applicationId: id, status });
  }
  return { admin, vacancy, applicants, list: `/vacancies/${vacancy.id}/applicants` };
}

test('acceptance 6: opening makes an application viewed, and shortlisting tells the member', async ({
  world,
  openAs,
}) => {
  const { admin, vacancy, applicants, list } = await vacancyWith(world, ['Ann Reed']);
  const [ann] = applicants;
  const page = await openAs(admin, list);
  const card = page.getByRole('button', { name: 'Review Ann Reed' });
  await expect(card.locator('..')).toContainText('Submitted');
  await expectAccessible(page);
  expect(await ann.status()).toBe('submitted');

  await card.click();
  await expect(shown(page, /^Viewed by /)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Fit', exact: true })).toBeVisible();
  expect(await ann.status()).toBe('viewed');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Shortlist this applicant' }).click();

  const hers = await openAs(ann, '/notifications');
  await hers.getByRole('button', { name: `shortlisted you for ${vacancy.title}` }).click();
  await expect(shown(hers, /^Shortlisted$/).first()).toBeVisible();
});

test('everyone waiting is answered at once, after a first try is taken back', async ({ world, openAs }) => {
  const { admin, vacancy, applicants, list } = await vacancyWith(world, ['Ann Reed', 'Bo Chen', 'Cy Dunn']);
  const [ann, bo, cy] = applicants;
  const page = await openAs(admin, list);
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('button', { name: 'Review Cy Dunn' }).waitFor();
  // The time to undo must not run out on a slow machine.
  await page.clock.install();

  await press('Reject Cy Dunn');
  await press('Undo');
  await press('Shortlist Cy Dunn');
  await page.getByRole('checkbox', { name: 'Select Bo Chen' }).click();
  await press('Select all undecided');
  await expect(shown(page, '2 selected')).toBeVisible();
  await bo.call(applicationRoutes.withdraw, { params: { id: bo.applicationId } });
  await press('Reject the selected');
  await box(page, 'Message').fill('Dear {name}, {job} is filled.');
  await press('Save as a team template');
  await box(page, 'Template name').fill('Filled');
  await press('Save template');
  await expect(page.getByRole('radio', { name: 'Filled', exact: true })).toBeChecked();
  await press('Reject 2 applicants');
  await page.clock.fastForward(10_000);

  await expect(page.getByRole('dialog', { name: '1 application could not move' })).toContainText('Bo Chen');
  expect(await Promise.all([ann.status(), bo.status(), cy.status()])).toEqual([
    'rejected',
    'withdrawn',
    'shortlisted',
  ]);
  const [thread] = (await ann.call(chatRoutes.list, {})).items;
  expect(thread.lastMessage?.text).toBe(`Dear Ann Reed, ${vacancy.title} is filled.`);
});

test('at a desk, keys review one after another, and leaving the app sends the last decision', async ({
  world,
  openAs,
}) => {
  const { admin, applicants, list } = await vacancyWith(world, ['Ann Reed', 'Bo Chen']);
  const [ann, bo] = applicants;
  const page = await openAs(admin, `${list}?status=submitted`, WIDE);
  await button(page, 'Review Bo Chen').press('Enter');
  await expect(page.getByRole('heading', { name: 'Bo Chen' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review Bo Chen' })).toBeHidden();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Next applicant')).toBeFocused();

  await page.keyboard.press('s');
  await expect(page.getByRole('heading', { name: 'Ann Reed' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Hide names and photos' }).click();
  await expect(shown(page, /Ann|Reed/)).toHaveCount(0);
  await page.keyboard.press('m');
  await expect(shown(page, 'Names cannot be hidden in a conversation.')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Auto-replies off').click();
  await page.getByRole('radio', { name: 'Apply again' }).click();
  await button(page, 'Done').click();
  await page.keyboard.press('r');
  await expect(page.getByRole('status').getByText(/^Rejected Candidate/)).toBeVisible();
  await page.goto('about:blank');

  await expect.poll(() => Promise.all([ann.status(), bo.status()])).toEqual(['rejected', 'shortlisted']);
  const [thread] = (await ann.call(chatRoutes.list, {})).items;
  expect(thread.lastMessage?.text).toContain('we liked what we read');
});

test('a note and a rating show on the card, and a hire leads to closing, which answers whoever still waits', async ({
  world,
  openAs,
}) => {
  const { admin, vacancy, applicants, list } = await vacancyWith(world, ['Ann Reed', 'Bo Chen', 'Cy Dunn']);
  const [ann, bo] = applicants;
  await admin.call(hiringRoutes.decide, {
    params: { id: vacancy.id },
    body: { applicationIds: [ann.applicationId, bo.applicationId], status: 'shortlisted' },
  });
  const page = await openAs(admin, `${list}/${ann.applicationId}`, WIDE);
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Note for the team' }).pressSequentially('Ask for references');
  await page.getByRole('button', { name: 'Add note' }).click();
  await expect(page.getByRole('button', { name: 'Review Ann Reed' }).locator('..')).toContainText(
    /Shortlisted.*4\.0.*1 note/,
  );

  await button(page, 'Hire this applicant').click();
  await button(page, 'Hire Ann Reed').click();
  await button(page, 'Close vacancy').click();
  await expect(page.getByRole('dialog')).toContainText('2 applicants still waiting');
  await page.getByRole('radio', { name: 'Reject them all' }).click();
  await expect(page.getByRole('radio', { name: 'Role filled' })).toBeChecked();
  await button(page, 'Close and reject 2').click();

  await expect(shown(page, 'Nothing left to decide')).toBeVisible();
  expect(await Promise.all(applicants.map(({ status }) => status()))).toEqual([
    'hired',
    'rejected',
    'rejected',
  ]);
});

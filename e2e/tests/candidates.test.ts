import { invitationRoutes } from '@rung/shared/invitations';
import { preferenceRoutes } from '@rung/shared/preferences';
import { entryRoutes } from '@rung/shared/profiles';
import { vacancyRoutes } from '@rung/shared/vacancies';
import { box, button, expect, expectAccessible, shown, test, uniqueWord, WIDE } from '../support';

async function memberWith(world, field, ...skills) {
  const member = await world.member({ fields: [field] });
  for (const title of skills)
    await member.call(entryRoutes.add, {
      params: { id: member.fields[0].id },
      body: { kind: 'skill', title },
    });
  return member;
}

for (const [width, options] of [
  [390, {}],
  [1280, WIDE],
] as const) {
  test(`at ${width} px, a published vacancy finds a match, who is invited and applies`, async ({
    world,
    openAs,
  }) => {
    const title = uniqueWord();
    const [ada, admin] = [
      await memberWith(world, title, 'postgres'),
      await world.member({ audience: 'employer' }),
    ];
    const { id: orgId } = await world.organization(admin);
    const draft = await admin.call(vacancyRoutes.create, {
      body: { orgId, title, mustHave: ['PostgreSQL'] },
    });

    const desk = await openAs(admin, `/vacancies/${draft.id}/edit`, options);
    await button(desk, 'Publish').click();
    await desk.getByRole('button', { name: ada.displayName }).click();
    await expect(shown(desk, 'Met by postgres')).toBeVisible();
    await expectAccessible(desk);
    const notAFit = desk.getByRole('checkbox', { name: 'Not a fit for this vacancy' });
    await notAFit.click();
    await expect(notAFit).toBeChecked();
    await button(desk, 'Undo').click();
    await expect(notAFit).not.toBeChecked();
    await button(desk, 'Invite to apply').click();
    await desk.getByRole('textbox', { name: 'Message' }).fill('We liked your profile.');
    await button(desk, 'Send invitation').click();
    await expect(button(desk, 'Invite to another')).toBeVisible();

    const phone = await openAs(ada, '/notifications', options);
    await phone.getByRole('button', { name: `invited you to apply for ${title}` }).click();
    await expect(shown(phone, 'We liked your profile.')).toBeVisible();
    await button(phone, `Apply as invited for ${title}`).click();
    await button(phone, 'Submit application').click();
    await expect(button(desk, 'View application')).toBeVisible();
  });
}

test('an employer searches, filters, lists, compares and invites candidates', async ({ world, openAs }) => {
  const field = uniqueWord();
  const [ada, ben] = [
    await memberWith(world, field, 'Glazing'),
    await memberWith(world, field, 'Glazing', 'Kilns'),
  ];
  await memberWith(world, field, 'Weaving');
  const admin = await world.member({ audience: 'employer' });
  await world.vacancy(admin, { title: field, mustHave: ['Kilns'] });

  const page = await openAs(admin, '/candidates?view=search', WIDE);
  await page.getByRole('searchbox').fill(`"${field}"`);
  await expect(shown(page, '3 candidates')).toBeVisible();
  await button(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Glazing (2)' }).click();
  await button(page, 'Show 2 candidates').click();
  await button(page, 'Save search').click();
  await expect(shown(page, 'Search saved')).toBeVisible();

  await page.getByRole('button', { name: ben.displayName }).click();
  await page.getByRole('textbox', { name: 'New note' }).fill('Call in March.');
  await button(page, 'Add note').click();
  await expect(button(page, 'Delete note')).toBeVisible();
  await button(page, 'Add to list').click();
  await page.getByRole('textbox', { name: 'New list' }).fill('Potters');
  await button(page, 'Create and add').click();
  await expect(page.getByRole('switch', { name: 'Potters' })).toBeChecked();
  await button(page, 'Close').click();

  for (const { displayName } of [ada, ben])
    await page.getByRole('checkbox', { name: `Select ${displayName}` }).click();
  await button(page, 'Compare').click();
  await button(page, 'Vacancy: Choose a vacancy').click();
  await page.getByRole('radio', { name: field }).click();
  await expect(page.getByRole('row', { name: /^Kilns/ }).getByRole('cell')).toHaveText([/Missing/, /Met/]);
  await expectAccessible(page);

  await page.goBack();
  await button(page, 'Invite 2 to apply').click();
  await button(page, 'Send 2 invitations').click();
  await expect(shown(page, 'You invited 2 candidates to apply.')).toBeVisible();

  await page.getByRole('tab', { name: 'Saved' }).click();
  await button(page, /^More for .*Glazing/).click();
  await shown(page, 'Turn alerts off').click();
  await expect(shown(page, 'Alerts are off')).toBeVisible();
  await button(page, /^More for .*Glazing/).click();
  await shown(page, 'Delete search').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Save a search, and you are told')).toBeVisible();

  await button(page, /^Potters/).click();
  await button(page, 'More for Potters').click();
  await shown(page, 'Rename').click();
  await box(page, 'Name').fill('Ceramicists');
  await button(page, 'Save').click();
  await button(page, 'More for Ceramicists').click();
  await shown(page, 'Delete list').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Keep promising people in a list')).toBeVisible();
});

test('a member declines an invitation in a tap, and chooses who may know that they are looking', async ({
  world,
  openAs,
}) => {
  const [ada, admin] = [await world.member(), await world.member()];
  const { id, title, organization } = await world.vacancy(admin);
  await admin.call(invitationRoutes.send, { params: { id }, body: { userId: ada.id } });

  const page = await openAs(ada, '/applications');
  await button(page, `Decline the invitation to ${title}`).first().click();
  await expect(shown(page, title)).toHaveCount(0);
  expect((await admin.call(invitationRoutes.sent, { params: { id } })).items).toMatchObject([
    { status: 'declined' },
  ]);

  await page.goto('/settings/job-preferences');
  await button(page, 'Add an organization').click();
  await page.getByRole('searchbox').fill(organization.name);
  await page.getByRole('button', { name: organization.name }).click();
  await expect(button(page, `Stop hiding from ${organization.name}`)).toBeVisible();
  await page.getByRole('switch', { name: 'Open to work' }).click();
  await page.getByRole('textbox', { name: 'Minimum pay a year' }).fill('62000');
  await button(page, 'Save preferences').click();
  await expect(shown(page, 'Preferences saved.')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Open to work' })).toBeChecked();
  expect(await ada.call(preferenceRoutes.mine)).toMatchObject({
    minPay: 62000,
    hiddenFromOrgIds: [organization.id],
  });
});

import { applicationRoutes } from '@rung/shared/applications';
import { appLinks } from '@rung/shared/links';
import { opportunityRoutes } from '@rung/shared/opportunities';
import { chooseFiles, expect, expectAccessible, shown, test } from '../support';

const press = (page, name) =>
  page
    .getByRole('button', { name, exact: typeof name === 'string' })
    .last()
    .click();
const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });
const inDays = (days, time) =>
  `${new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10)}T${time}`;

async function download(page, name) {
  const started = page.waitForEvent('download');
  await press(page, name);
  return Buffer.concat(await (await (await started).createReadStream()).toArray()).toString();
}

async function applied(world) {
  const [admin, member] = await Promise.all([world.member({ audience: 'employer' }), world.member()]);
  const vacancy = await world.vacancy(admin);
  const { id } = await member.call(applicationRoutes.submit, {
    body: { vacancyId: vacancy.id, fieldId: member.fields[0].id },
  });
  return { admin, member, vacancy, params: { id } };
}

test('one application from both sides, from saved through interview and offer to hired', async ({
  world,
  openAs,
}) => {
  const [admin, member] = await Promise.all([world.member({ audience: 'employer' }), world.member()]);
  const { id, title } = await world.vacancy(admin, { currency: 'GBP' });
  const seeker = await openAs(member, appLinks.job(id), { timezoneId: 'Asia/Tokyo' });
  await press(seeker, /^Save/);
  await expect.poll(async () => (await member.call(opportunityRoutes.list)).items.length).toBe(1);
  await seeker.goto('/applications?tab=saved');
  await press(seeker, `Apply ${title}`);
  await press(seeker, 'Submit application');
  await press(seeker, new RegExp(`^${title}, .*Submitted, Reply due in 14 days`));

  const [application] = (await member.call(applicationRoutes.mine)).items;
  const employer = await openAs(admin, appLinks.review(id, application.id), { timezoneId: 'UTC' });
  await expect(shown(seeker, 'The employer viewed your application')).toBeVisible();
  await admin.call(applicationRoutes.decide, {
    params: { id: application.id },
    body: { status: 'shortlisted' },
  });
  await press(employer, 'Propose an interview');
  await field(employer, 'Time 1').fill(inDays(2, '09:00'));
  await press(employer, 'Add another time');
  await field(employer, 'Time 2').fill(inDays(3, '05:00'));
  await press(employer, 'Send');

  await seeker.getByRole('radio', { name: /14:00/ }).click();
  await press(seeker, 'Confirm time');
  expect(await download(seeker, 'Add to calendar')).toContain('T050000Z');
  await expect(shown(employer, 'Scheduled')).toBeVisible();

  await press(employer, 'Make an offer');
  await field(employer, 'Pay').fill('52,000');
  await press(employer, 'Send offer');
  await expect(shown(seeker, '£52,000 / year')).toBeVisible();
  await expectAccessible(seeker);
  await press(seeker, 'Accept');
  await press(seeker, 'Accept the offer');
  await press(employer, 'Mark as hired');
  await expect(shown(seeker, /^Hired$/).first()).toBeVisible();
});

test('acceptance 7: a shortlisted application cannot be withdrawn', async ({ world, openAs }) => {
  const { admin, member, vacancy, params } = await applied(world);
  const page = await openAs(member, appLinks.applications);
  const withdraw = page.getByRole('button', { name: /^Withdraw/ });
  await expect(withdraw).toBeVisible();

  await admin.call(applicationRoutes.view, { params });
  await admin.call(applicationRoutes.decide, { params, body: { status: 'shortlisted' } });
  const card = page.getByRole('button', { name: new RegExp(`^${vacancy.title}, .*Shortlisted`) });
  await expect(card).toBeVisible();
  await expect(withdraw).toHaveCount(0);
  await card.click();
  await expect(page.getByRole('button', { name: 'No longer interested' })).toBeVisible();
  await expect(withdraw).toHaveCount(0);

  await press(page, 'No longer interested');
  await press(page, 'Tell them');
  await expect(shown(page, 'You said no').first()).toBeVisible();
  await admin.call(applicationRoutes.decide, { params, body: { status: 'rejected' } });
  await expect(shown(page, 'Closed after you said no')).toBeVisible();
  await press(page, 'View the job');
  await expect(shown(page, /Already applied/)).toBeVisible();
  await expect(shown(page, /^Rejected/)).toHaveCount(0);
});

test('one outside job from import to offer', async ({ world, openAs }) => {
  const page = await openAs(await world.member(), appLinks.applications);
  await press(page, 'Import');
  const csv =
    'Stelle;Company;Stage;Date applied\nHead Baker;Café Nord;Beworben;03/04/2024\n;Nobody;Applied;\n';
  await chooseFiles(page, 'Choose a file', [
    { name: 'jobs.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) },
  ]);
  await press(page, '3 Apr 2024');
  await press(page, 'Title: Choose');
  await page.getByRole('radio', { name: /^Stelle/ }).click();
  await press(page, 'Stage Beworben: Choose');
  await page.getByRole('radio', { name: /^Submitted/ }).click();
  await expect(shown(page, 'It has no title.')).toBeVisible();
  await press(page, 'Import 1 job');
  await press(page, 'See My Applications');

  await press(page, 'Move Head Baker');
  await press(page, 'Rejected');
  await press(page, 'Undo');
  await expect(page.getByRole('button', { name: /^Head Baker, Café Nord, Submitted/ })).toBeVisible();
  await press(page, 'Move Head Baker');
  await press(page, 'Interview');
  await field(page, 'Starts').fill(inDays(1, '10:00'));
  await press(page, 'Save');
  await press(page, /^Head Baker, Café Nord, Shortlisted, Interview/);
  await expect(shown(page, 'Scheduled')).toBeVisible();
  await press(page, 'Add an offer');
  await field(page, 'Pay').fill('18.75');
  await field(page, 'Currency').fill('eur');
  await press(page, 'Period: Per year');
  await page.getByRole('radio', { name: /^Per hour/ }).click();
  await press(page, 'Save');
  await press(page, 'Compare');
  await expect(shown(page, /^€39,000$/)).toBeVisible();
  await expectAccessible(page);

  await page.goto(appLinks.applications);
  await press(page, 'More for My Applications');
  expect(await download(page, 'Export CSV')).toContain('Head Baker,Café Nord,Shortlisted,2024-04-03');
});

test('a pasted ad fills in a job, whose notes and tasks are kept while offline', async ({
  world,
  openAs,
}) => {
  const member = await world.member();
  const page = await openAs(member, '/opportunities/new');
  await field(page, 'Paste the ad').fill('Welder at Northgate Steel\nLeeds, UK\nSalary £55-70k');
  await press(page, 'Fill in from the ad');
  await expect(field(page, 'Organization')).toHaveValue('Northgate Steel');
  await press(page, 'Add job');
  await expect(shown(page, '£55,000 – £70,000 / year')).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'Edit notes and tags');
  await field(page, 'Notes').fill('Ask about overtime');
  await press(page, 'Save');
  await press(page, 'Add a task');
  await field(page, 'Task').fill('Send certificates');
  await press(page, 'Save');
  await page.getByRole('checkbox', { name: 'Send certificates' }).click();
  await expect(shown(page, 'Ask about overtime')).toBeVisible();

  await page.context().setOffline(false);
  const [{ id }] = (await member.call(opportunityRoutes.list)).items;
  await expect
    .poll(() => member.call(opportunityRoutes.detail, { params: { id } }), { timeout: 20_000 })
    .toMatchObject({ notes: 'Ask about overtime', tasks: [{ title: 'Send certificates', done: true }] });
});

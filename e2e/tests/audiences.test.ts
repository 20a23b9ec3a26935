import { followRoutes } from '@rung/shared/follows';
import { entryRoutes } from '@rung/shared/profiles';
import { recommendationRoutes } from '@rung/shared/recommendations';
import { expect, expectAccessible, PASSWORD, shown, test, uniqueWord, WIDE } from '../support';

const button = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });
const tab = (page, name) =>
  page.getByRole('link', { name }).or(page.getByRole('tab', { name })).filter({ visible: true });

/** Signs up and onboards, which always ends on a Feed with that audience's first steps. */
async function arrive(page, purpose, field) {
  await page.goto('/sign-up');
  await box(page, 'Email').fill(`${uniqueWord()}@example.test`);
  await box(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await box(page, 'Display name').fill(`Noor ${uniqueWord()}`);
  await page.getByRole('radio', { name: purpose }).click();
  await button(page, 'Continue').click();
  await box(page, 'Professional fields').fill(field);
  await button(page, 'Finish').click();
  await expect(shown(page, /^0 of \d done$/)).toBeVisible();
  await expectAccessible(page);
}

test('a job seeker goes from sign-up to an application', async ({ page, world }) => {
  const field = uniqueWord();
  const job = await world.vacancy(await world.member(), { title: `Senior ${field}`, fieldTags: [field] });
  await arrive(page, /^Find a job/, field);

  await button(page, 'Send your first application').click();
  await button(page, new RegExp(`^${job.title}`))
    .first()
    .click();
  await button(page, /^Apply$/).click();
  await button(page, 'Submit application').click();
  await expect(shown(page, /^Submitted$/).first()).toBeVisible();

  await tab(page, 'Feed').click();
  await expect(shown(page, '2 of 3 done')).toBeVisible();
  await expect(button(page, /^1 \/ \d+\s*Week's goal/)).toBeVisible();
});

test('a professional goes from sign-up to a first follower and a recommendation', async ({ page, world }) => {
  const field = uniqueWord();
  const peer = await world.member({ fields: [field] });
  await arrive(page, /^Grow my presence/, field);

  await button(page, 'Write your first post').click();
  await box(page, 'Post').fill('Hello from my bench.');
  await button(page, 'Publish').click();
  await button(page, new RegExp(`^${peer.displayName}`)).click();
  await button(page, 'Request recommendation').click();
  await button(page, 'Send request').click();
  await expect(shown(page, /You asked/)).toBeVisible();

  const [{ fromUserId, fieldId }] = (await peer.call(recommendationRoutes.incoming)).items;
  const text = 'A careful and generous colleague, whose work I would trust anywhere.';
  await peer.call(followRoutes.follow, { params: { targetType: 'user', targetId: fromUserId } });
  await peer.call(recommendationRoutes.write, { body: { subjectId: fromUserId, fieldId, text } });

  await page.goBack();
  await expect(button(page, /^1\s*New followers/)).toBeVisible();
  await tab(page, 'Profile').click();
  await expect(shown(page, text)).toBeVisible();
  await tab(page, 'Presence').click();
  await expect(page.getByRole('heading', { name: 'Presence', level: 1 })).toBeVisible();
  await expectAccessible(page);
});

for (const { viewport } of [{ viewport: { width: 390, height: 844 } }, WIDE]) {
  test(`at ${viewport.width} px, an employer goes from sign-up to an invitation`, async ({ page, world }) => {
    const title = uniqueWord();
    const match = await world.member({ fields: [title] });
    await match.call(entryRoutes.add, {
      params: { id: match.fields[0].id },
      body: { kind: 'experience', title },
    });
    await page.setViewportSize(viewport);
    await arrive(page, /^Hire/, 'Recruiting');

    await button(page, 'Create your organization').click();
    await box(page, 'Name').fill(`Works ${uniqueWord()}`);
    await button(page, 'Create organization').click();
    await box(page, 'Job title').fill(title);
    await button(page, /^Publish$/).click();
    await button(page, match.displayName).first().click();
    await button(page, /^Invite to apply$/).click();
    await button(page, 'Send invitation').click();
    await expect(button(page, 'Invite to another')).toBeVisible();

    await page.goto('/feed');
    await expect(button(page, /New applicants/)).toBeVisible();
    await expect(shown(page, 'First steps')).toHaveCount(0);
  });
}

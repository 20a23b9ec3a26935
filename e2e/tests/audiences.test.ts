import { followRoutes } from '@rung/shared/follows';
import { entryRoutes } from '@rung/shared/profiles';
import { recommendationRoutes } from '@rung/shared/recommendations';
import { box, expect, expectAccessible, PASSWORD, shown, test, uniqueWord, WIDE } from '../support';

const buttonHolding = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const tab = (page, name) =>
  page.getByRole('link', { name }).or(page.getByRole('tab', { name })).filter({ visible: true });

/** Signs up and onboards, which always ends on a Feed with that audience's first steps. */
async function arrive(page, purpose, field) {
  await page.goto('/sign-up');
  await box(page, 'Email').fill(`${uniqueWord()}@example.test`);
  await box(page, 'Password').fill(PASSWORD);
  await buttonHolding(page, 'Create account').click();
  await box(page, 'Display name').fill(`Noor ${uniqueWord()}`);
  await page.getByRole('radio', { name: purpose }).click();
  await buttonHolding(page, 'Continue').click();
  await box(page, 'Professional fields').fill(field);
  await buttonHolding(page, 'Finish').click();
  await expect(shown(page, /^0 of \d done$/)).toBeVisible();
  await expectAccessible(page);
}

test('a job seeker goes from sign-up to an application', async ({ page, world }) => {
  const field = uniqueWord();
  const job = await world.vacancy(await world.member(), { title: `Senior ${field}`, fieldTags: [field] });
  await arrive(page, /^Find a job/, field);

  await buttonHolding(page, 'Send your first application').click();
  await buttonHolding(page, new RegExp(`^${job.title}`))
    .first()
    .click();
  await buttonHolding(page, /^Apply$/).click();
  await buttonHolding(page, 'Submit application').click();
  await expect(shown(page, /^Submitted$/).first()).toBeVisible();

  await tab(page, 'Feed').click();
  await expect(shown(page, '2 of 3 done')).toBeVisible();
  await expect(buttonHolding(page, /^1 \/ \d+\s*Week's goal/)).toBeVisible();
});

test('a professional goes from sign-up to a first follower and a recommendation', async ({ page, world }) => {
  const field = uniqueWord();
  const peer = await world.member({ fields: [field] });
  await arrive(page, /^Grow my presence/, field);

  await buttonHolding(page, 'Write your first post').click();
  await box(page, 'Post').fill('Hello from my bench.');
  await buttonHolding(page, 'Publish').click();
  await buttonHolding(page, new RegExp(`^${peer.displayName}`)).click();
  await buttonHolding(page, 'Request recommendation').click();
  await buttonHolding(page, 'Send request').click();
  await expect(shown(page, /You asked/)).toBeVisible();

  const [{ fromUserId, fieldId }] = (await peer.call(recommendationRoutes.incoming)).items;
  const text = 'A careful and generous colleague, whose work I would trust anywhere.';
  await peer.call(followRoutes.follow, { params: { targetType: 'user', targetId: fromUserId } });
  await peer.call(recommendationRoutes.write, { body: { subjectId: fromUserId, fieldId, text } });

  await page.goBack();
  await expect(buttonHolding(page, /^1\s*New followers/)).toBeVisible();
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

    await buttonHolding(page, 'Create your organization').click();
    await box(page, 'Name').fill(`Works ${uniqueWord()}`);
    await buttonHolding(page, 'Create organization').click();
    await box(page, 'Job title').fill(title);
    await buttonHolding(page, /^Publish$/).click();
    await buttonHolding(page, match.displayName).first().click();
    await buttonHolding(page, /^Invite to apply$/).click();
    await buttonHolding(page, 'Send invitation').click();
    await expect(buttonHolding(page, 'Invite to another')).toBeVisible();

    await page.goto('/feed');
    await expect(buttonHolding(page, /New applicants/)).toBeVisible();
    await expect(shown(page, 'First steps')).toHaveCount(0);
  });
}

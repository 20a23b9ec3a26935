import { followRoutes } from '@rung/shared/follows';
import { postRoutes } from '@rung/shared/posts';
import { button, expect, expectAccessible, shown, test, uniqueWord } from '../support';

test('a professional sees a follower, asks them to recommend, features a post and opens a public page', async ({
  world,
  openAs,
}) => {
  const [ada, ben] = [await world.member({ audience: 'professional' }), await world.member()];
  const text = `Notes on ${uniqueWord()}`;
  await ada.call(postRoutes.publish, { body: { text } });
  await ben.call(followRoutes.follow, { params: { targetType: 'user', targetId: ada.id } });

  const page = await openAs(ada, '/presence');
  await expect(button(page, 'Followers: 1, Up 1')).toBeVisible();
  await expectAccessible(page);
  await button(page, `Ask ${ben.displayName}`).click();
  await button(page, 'Send request').click();
  await expect(button(page, `Ask ${ben.displayName}`)).toBeHidden();

  await button(page, 'Choose what to feature').click();
  await page.getByRole('switch', { name: text }).click();
  await button(page, 'Save').click();
  await expect(button(page, `${text} Post`)).toBeVisible();
  await expect(shown(await openAs(ben, `/members/${ada.id}`), 'Featured')).toBeVisible();

  await button(page, 'Set up your page').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Share link')).toBeVisible();
  await page.goto(`/public/people/${ada.displayName.toLowerCase().replace(' ', '-')}`);
  await expect(page.getByRole('heading', { name: ada.displayName })).toBeVisible();
});

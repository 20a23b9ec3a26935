import { groupRoutes } from '@rung/shared/groups';
import { postRoutes } from '@rung/shared/posts';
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

/** Films a changing canvas for a moment, which gives a real video without a file in the repository. */
async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 90 });
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    recorder.start();
    for (let frame = 0; frame < 30; frame++) {
      Object.assign(canvas.getContext('2d'), { fillStyle: `hsl(${frame * 12} 80% 50%)` }).fillRect(
        0,
        0,
        160,
        90,
      );
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recorded).arrayBuffer())];
  });
  return { name: 'clip.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}

test('acceptance 10: a requested recommendation is written and shows under its field', async ({
  world,
  openAs,
}) => {
  const [asker, writer] = [await world.member({ fields: ['Nursing', 'Teaching'] }), await world.member()];
  const text = 'She explains hard things so patiently that her students think they were all easy';
  const asking = await openAs(asker, `/members/${writer.id}`);
  await button(asking, 'Request recommendation').click();
  await asking.getByRole('radio', { name: 'Teaching' }).click();
  await button(asking, 'Send request').click();
  await expect(shown(asking, /You asked .* for a recommendation/)).toBeVisible();

  const writing = await openAs(writer, '/notifications');
  await button(writing, /asked you for a recommendation in Teaching/).click();
  await button(writing, `Write for ${asker.displayName}`).click();
  await writing.getByRole('textbox', { name: 'Recommendation' }).fill(text);
  await expect(shown(writing, '80 / 2,000')).toBeVisible();
  await button(writing, 'Send recommendation').click();
  await expect(shown(writing, /^Written$/)).toBeVisible();
  await expectAccessible(writing);

  await writing.goto(`/members/${asker.id}`);
  await expect(writing.getByRole('tab', { name: 'Nursing' })).toBeVisible();
  await expect(shown(writing, text)).toHaveCount(0);
  await writing.getByRole('tab', { name: 'Teaching' }).click();
  await expect(shown(writing, text)).toBeVisible();
});

test("acceptance 11: a post that the group's owner removes is not shown to another member", async ({
  world,
  openAs,
}) => {
  const [owner, author, reader] = [await world.member(), await world.member(), await world.member()];
  const { id } = await owner.call(groupRoutes.create, { body: { name: `Group ${uniqueWord()}` } });
  await owner.call(postRoutes.publish, { body: { text: 'Welcome, everyone', groupId: id } });

  const writing = await openAs(author, `/groups/${id}`);
  await button(writing, /^Join/).click();
  await button(writing, 'Write a post').click();
  await writing.getByRole('textbox', { name: 'Post' }).fill('Buy my course');
  await button(writing, 'Publish').click();
  await expect(button(writing, `More for the post by ${author.displayName}`)).toBeVisible();
  await expect(writing).toHaveURL(`/groups/${id}`);

  const moderating = await openAs(owner, `/groups/${id}`);
  await button(moderating, `More for the post by ${author.displayName}`).click();
  await button(moderating, 'Remove from group').click();
  await button(moderating, /^Remove$/).click();
  await expect(shown(moderating, 'Buy my course')).toHaveCount(0);

  const reading = await openAs(reader, `/groups/${id}`);
  await expect(shown(reading, 'Welcome, everyone')).toBeVisible();
  await expect(shown(reading, 'Buy my course')).toHaveCount(0);
  await expectAccessible(reading);

  await writing.reload();
  await expect(shown(writing, 'This post was removed. Only you can see it.')).toBeVisible();
});

test('a newcomer follows several people at a sitting, then joins a group to answer a post', async ({
  world,
  openAs,
}) => {
  const fields = [uniqueWord()];
  const [ann, bo] = [await world.member({ fields }), await world.member({ fields })];
  const { id: groupId, name } = await ann.call(groupRoutes.create, { body: { name: uniqueWord() } });
  await ann.call(postRoutes.publish, { body: { text: 'My study (https://example.test/a?b=1).', groupId } });
  const page = await openAs(await world.member({ fields }));

  await button(page, `Follow ${ann.displayName}`).click();
  await expect(shown(page, 'Your Feed has begun')).toBeVisible();
  await button(page, `Follow ${bo.displayName}`).click();
  await expect(button(page, `Following ${ann.displayName}`)).toBeVisible();

  await page.reload();
  await button(page, /^Comment/).click();
  await expect(page.getByRole('link', { name: 'https://example.test/a?b=1', exact: true })).toBeVisible();
  await button(page, `Join ${name}`).click();
  await box(page, 'Comment').fill('Well done');
  await button(page, 'Send comment').click();
  await expect(button(page, 'Comment, 1 comment')).toBeVisible();
});

test("acceptance 12: a member's message reaches an admin's open app, with an unread badge", async ({
  world,
  openAs,
}) => {
  const [member, admin] = [await world.member(), await world.member({ audience: 'employer' })];
  await world.organization(admin);
  const [asking, answering] = [
    await openAs(member, `/members/${admin.id}`),
    await openAs(admin, '/messages'),
  ];
  const say = async (page, text) => {
    await page.getByRole('textbox', { name: 'Message' }).fill(text);
    await button(page, 'Send message').click();
  };
  await expect(shown(answering, 'No conversations yet')).toBeVisible();
  await button(asking, /^Message$/).click();
  await say(asking, 'Is the role still open?');

  await expect(answering.getByRole('tab', { name: 'Messages 1 unread' })).toBeVisible();
  await button(answering, /1 unread, Is the role/).click();
  await expect(shown(answering, /^Is the role still open\?$/).last()).toBeVisible();
  await expect(answering.getByRole('tab', { name: 'Messages 1 unread' })).toHaveCount(0);

  await asking.context().setOffline(true);
  await expect(shown(asking, 'Reconnecting')).toBeVisible();
  await say(asking, 'Sent from a tunnel');
  for (const text of ['It is', 'Do apply']) await say(answering, text);
  await asking.context().setOffline(false);
  for (const page of [asking, answering]) {
    for (const text of ['It is', 'Do apply', 'Sent from a tunnel'])
      await expect(shown(page, new RegExp(`^${text}$`))).toHaveCount(1);
  }
  await expectAccessible(asking);
});

test('a video is posted and seeks, and takes a like, a comment and a reply', async ({ world, openAs }) => {
  const member = await world.member();
  const page = await openAs(member, '/compose');
  await chooseFiles(page, 'Add a video', [await recordVideo(page)]);
  await expect(shown(page, 'clip.webm')).toBeVisible();
  await button(page, 'Publish').click();

  const video = page.locator('video').first();
  await expect.poll(() => video.evaluate((player) => player.readyState)).toBeGreaterThan(0);
  await video.evaluate((player) => ((player.currentTime = 0.5), (player.muted = true), player.play()));
  await expect.poll(() => video.evaluate((player) => player.currentTime)).toBeGreaterThan(0.5);

  await button(page, /^Like/).click();
  await button(page, /^Comment/).click();
  for (const text of ['First take', 'Second take']) {
    await page.getByRole('textbox', { name: 'Comment' }).fill(text);
    await button(page, 'Send comment').click();
    await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');
    await button(page, /^Reply to/)
      .first()
      .click();
  }
  await page.reload();
  await expect(button(page, /Liked, 1 like/)).toBeVisible();
  await expect(button(page, /Comment, 2 comments/)).toBeVisible();
});

test('a member downloads their data, changes their password and deletes their account', async ({
  world,
  openAs,
}) => {
  const page = await openAs(await world.member(), '/settings');
  const download = page.waitForEvent('download');
  await button(page, /^Download my data/).click();
  expect((await download).suggestedFilename()).toBe('rung-data.zip');

  await button(page, 'Change password').click();
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('textbox', { name: 'New password' }).fill('a brand new one');
  await button(page, 'Change password').click();
  await expect(page).toHaveURL('/settings');

  await button(page, 'Delete my account').click();
  await page.getByRole('textbox', { name: 'Password' }).fill('a brand new one');
  await button(page, 'Delete my account').click();
  await button(page, /^Delete$/).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

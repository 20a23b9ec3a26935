import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

test('milestones tick themselves off, and a reply counts as due in its last week until it comes', async () => {
  const [admin, member] = [await server.employer(), await server.member()];
  expect((await member.get('/today')).reached).toEqual([]);
  const application = await member.apply(await admin.publish());
  expect(await member.get('/today')).toMatchObject({ reached: ['tracksJob', 'applied'], repliesDue: 0 });
  expect((await admin.get('/today')).reached).toEqual(['hasOrganization', 'published']);

  await server.travelTo(addDays(new Date(), 8));
  expect((await member.get('/today')).repliesDue).toBe(1);
  await admin.decide(application, 'shortlisted');
  expect((await member.get('/today')).repliesDue).toBe(0);
});

test("a comment waits until the post's author replies to it", async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const post = await author.ok('POST', '/posts', { text: 'Hello' });
  await reader.ok('PUT', `/follows/user/${author.id}`);
  const comment = await reader.ok('POST', `/posts/${post.id}/comments`, { text: 'Hi' });
  expect(await author.get('/today')).toMatchObject({
    newFollowers: 1,
    commentsToAnswer: 1,
    postToAnswerId: post.id,
  });

  await author.ok('POST', `/posts/${post.id}/comments`, { text: 'Thanks', parentId: comment.id });
  expect(await author.get('/today')).toMatchObject({ commentsToAnswer: 0, postToAnswerId: null });
});

import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();
const people = (count) => Promise.all(Array.from({ length: count }, () => server.member()));
const post = (author, text, more = {}) => author.ok('POST', '/posts', { text, ...more });
const texts = async (reader, path) => (await reader.all(path)).map(({ text }) => text);

async function photoOf(member) {
  const pixels = sharp({ create: { width: 30, height: 20, channels: 3, background: 'teal' } });
  return member.upload(await pixels.jpeg().toBuffer(), 'photo.jpg');
}

describe('the feed', () => {
  test('holds your own posts and those of followed people, organizations and groups, newest first, once each', async () => {
    const [reader, friend, stranger] = await people(3);
    const admin = await server.employer();
    const { id: groupId } = await stranger.ok('POST', '/groups', { name: 'Night shifts' });
    for (const member of [reader, friend]) await member.ok('POST', `/groups/${groupId}/join`);
    await reader.ok('PUT', `/follows/user/${friend.id}`);
    await reader.ok('PUT', `/follows/org/${admin.orgId}`);

    await post(friend, 'friend');
    await post(stranger, 'stranger');
    await post(admin, 'organization', { orgId: admin.orgId });
    await post(admin, 'admin');
    await post(stranger, 'group', { groupId });
    await post(friend, 'friend in group', { groupId });
    await post(reader, 'own');

    expect(await texts(reader, '/feed?limit=2')).toEqual([
      'own',
      'friend in group',
      'group',
      'organization',
      'friend',
    ]);
    expect((await reader.all(`/posts?authorId=${admin.orgId}`))[0]).toMatchObject({
      authorType: 'org',
      author: { name: 'Larkfield Health', imageUrl: null },
    });
  });

  test('a block ends follows both ways and hides posts', async () => {
    const [ada, ben] = await people(2);
    await ada.ok('PUT', `/follows/user/${ben.id}`);
    const { id } = await post(ben, 'hello');
    await ben.ok('PUT', `/blocks/${ada.id}`);

    expect((await ada.send('GET', `/posts/${id}`)).status).toBe(404);
    expect((await ada.send('PUT', `/follows/user/${ben.id}`)).status).toBe(403);
    expect((await ada.all('/suggestions/people')).map((person) => person.id)).not.toContain(ben.id);
    await ben.ok('DELETE', `/blocks/${ada.id}`);
    expect(await texts(ada, '/feed')).toEqual([]);
  });
});

describe('publishing', () => {
  test('takes up to ten of your own photos, with their real sizes', async () => {
    const [ada, ben] = await people(2);
    const photo = await photoOf(ada);
    const status = async (author, body) => (await author.send('POST', '/posts', body)).status;

    const { media } = await post(ada, '', { media: [{ ...photo, width: 9000 }] });
    expect(media).toEqual([{ url: photo.url, type: 'photo', width: 30, height: 20 }]);
    expect((await ben.send('GET', photo.url)).status).toBe(200);
    expect(await status(ben, { media: [photo] })).toBe(400);
    expect(await status(ada, { media: Array(11).fill(photo) })).toBe(400);
    expect(await status(ada, { text: 'x'.repeat(3001) })).toBe(400);
    expect(await status(ada, { text: ' ' })).toBe(400);
  });

  test("only an author deletes a post, and only an admin posts in an organization's name", async () => {
    const [ada, admin] = [await server.member(), await server.employer()];
    const { id } = await post(ada, 'mine');
    expect((await ada.send('POST', '/posts', { text: 'hi', orgId: admin.orgId })).status).toBe(403);
    expect((await admin.send('DELETE', `/posts/${id}`)).status).toBe(403);
    await ada.ok('DELETE', `/posts/${id}`);
    expect(await texts(ada, '/feed')).toEqual([]);
  });
});

describe('reactions', () => {
  test('counts stay right under concurrent and repeated requests', async () => {
    const [author, ...fans] = await people(5);
    const { id } = await post(author, 'hello');
    const twice = (members, send) => Promise.allSettled([...members, ...members].map(send));

    await twice(fans, (fan) => fan.ok('PUT', `/posts/${id}/like`));
    await twice(fans.slice(0, 1), (fan) => fan.ok('DELETE', `/posts/${id}/like`));
    const [{ value: first }] = await twice(fans, (fan) =>
      fan.ok('POST', `/posts/${id}/comments`, { text: 'Yes' }, { 'Idempotency-Key': 'once' }),
    );
    await twice(fans.slice(0, 1), (fan) => fan.ok('DELETE', `/comments/${first.id}`));

    expect(await fans[1].get(`/posts/${id}`)).toMatchObject({ likeCount: 3, commentCount: 3, liked: true });
  });

  test('replies go one level deep, follow their comment, and notify its author', async () => {
    const [ada, ben] = await people(2);
    const { id } = await post(ada, 'hello');
    const say = (author, text, parentId?) => author.ok('POST', `/posts/${id}/comments`, { text, parentId });
    const first = await say(ben, 'first');
    await say(ben, 'second');
    const reply = await say(ada, 'reply', first.id);

    expect((await say(ben, 'reply to reply', reply.id)).parentId).toBe(first.id);
    expect(await texts(ada, `/posts/${id}/comments?limit=3`)).toEqual([
      'first',
      'reply',
      'reply to reply',
      'second',
    ]);
    expect(await ben.notifications()).toMatchObject([{ type: 'comment.reply', targetPath: `/posts/${id}` }]);
    expect((await ada.send('DELETE', `/comments/${first.id}`)).status).toBe(403);
  });
});

describe('groups', () => {
  async function groupOfThree() {
    const [owner, ada, ben] = await people(3);
    const { id: groupId } = await owner.ok('POST', '/groups', { name: 'Nursing nights', description: '' });
    for (const member of [ada, ben]) await member.ok('POST', `/groups/${groupId}/join`);
    return { owner, ada, ben, groupId, path: `/groups/${groupId}` };
  }

  test('a removed post and its photo are hidden everywhere from all but its author', async () => {
    const { owner, ada, ben, groupId, path } = await groupOfThree();
    const photo = await photoOf(ada);
    const { id } = await post(ada, 'spam', { groupId, media: [photo] });
    expect((await ben.send('POST', `/posts/${id}/remove`)).status).toBe(403);
    await owner.ok('POST', `/posts/${id}/remove`);

    for (const list of ['/feed', `${path}/posts`, `/posts?authorId=${ada.id}`]) {
      expect([await texts(ben, list), await texts(owner, list), await texts(ada, list)]).toEqual([
        [],
        [],
        ['spam'],
      ]);
    }
    for (const hidden of [`/posts/${id}`, `/posts/${id}/comments`, photo.url]) {
      expect((await ben.send('GET', hidden)).status).toBe(404);
    }
  });

  test('a removed member cannot rejoin or post, and the count holds under repeats', async () => {
    const { owner, ada, ben, groupId, path } = await groupOfThree();
    expect((await ben.send('DELETE', `${path}/members/${ada.id}`)).status).toBe(403);
    await owner.ok('DELETE', `${path}/members/${ada.id}`);
    await Promise.all(['leave', 'leave', 'join', 'join'].map((verb) => ben.ok('POST', `${path}/${verb}`)));

    expect((await ada.send('POST', `${path}/join`)).status).toBe(403);
    expect((await ada.send('POST', '/posts', { text: 'hi', groupId })).status).toBe(403);
    expect((await ada.all('/groups/suggested')).map(({ id }) => id)).not.toContain(groupId);
    expect((await owner.get(path)).memberCount).toBe((await owner.all(`${path}/members`)).length);
  });

  test('when its owner leaves, a group passes to its longest-standing member', async () => {
    const { owner, ada, path } = await groupOfThree();
    await owner.ok('POST', `${path}/leave`);
    expect(await ada.all('/groups/mine')).toMatchObject([{ ownerId: ada.id, role: 'owner', memberCount: 2 }]);
  });
});

import { addDays } from 'date-fns';
import { expect, test } from 'vitest';
import { addEntries, candidateIn, rareWord, searchPath } from '../../test/discovery';
import { useServer } from '../../test/test-server';

const server = useServer();

const totalsOf = async (member, days = 7) => {
  const { measures } = await member.get(`/me/presence?days=${days}`);
  return Object.fromEntries(Object.keys(measures).map((name) => [name, measures[name].total]));
};

test("figures count each person once a day, never the member's own, and never say who", async () => {
  const field = rareWord();
  const [ada, ben] = [await candidateIn(server, field), await server.employer()];
  const post = await ada.ok('POST', '/posts', { text: 'A first pot.' });
  await ada.ok('POST', '/posts', { text: 'Unseen.' });
  const visit = async (visitor) => {
    await visitor.get(`/users/${ada.id}`);
    await visitor.get(`/posts/${post.id}`);
    await visitor.ok('PUT', `/posts/${post.id}/like`);
    await visitor.ok('POST', `/posts/${post.id}/comments`, { text: 'Lovely.' });
    await ben.get(searchPath(ben, { field }));
  };
  // Noon, so that the visits cannot straddle two days.
  await server.travelTo(new Date(addDays(new Date(), 1).setUTCHours(12)));
  await ben.ok('PUT', `/follows/user/${ada.id}`);
  for (const visitor of [ben, ben, ada]) await visit(visitor);
  const once = { followers: 1, profileViews: 1, searchAppearances: 1, postViews: 1, reactions: 1 };
  expect(await totalsOf(ada)).toEqual(once);

  await server.travelTo(addDays(new Date(), 8));
  await visit(ben);
  const week = await ada.get('/me/presence?days=7');
  expect(week.measures.profileViews).toEqual({ values: [0, 0, 0, 0, 0, 0, 1], total: 1, earlier: 1 });
  expect(week.measures.followers).toEqual({ values: Array(7).fill(1), total: 1, earlier: 1 });
  expect(week.bestPosts).toMatchObject([{ id: post.id, views: 1, reactions: 1 }]);
  expect(await totalsOf(ada, 90)).toEqual({
    followers: 1,
    profileViews: 2,
    searchAppearances: 2,
    postViews: 2,
    reactions: 2,
  });
  expect(JSON.stringify(week)).not.toMatch(new RegExp(`${ben.id}|${ben.orgId}|Pia`));
  expect((await ada.send('GET', '/me/presence?days=8')).status).toBe(400);
});

test('a viewer who deletes their account at once costs nobody else their figures', async () => {
  const [ada, ben, cy] = [await server.member(), await server.member(), await server.member()];
  for (const visitor of [ben, cy]) await visitor.get(`/users/${ada.id}`);
  await ben.ok('DELETE', '/me', ben.credentials);
  expect((await totalsOf(ada)).profileViews).toBe(1);
});

test('a colleague is the first to ask for a recommendation, until they have been asked', async () => {
  const job = { title: 'Potter', organization: 'Tarn Pottery' };
  const [ada, colleague] = [
    await candidateIn(server, 'Pottery', job),
    await candidateIn(server, 'Sales', job),
  ];
  const [peer, fan] = [await candidateIn(server, 'Pottery'), await server.member()];
  for (const follower of [colleague, peer, fan]) await follower.ok('PUT', `/follows/user/${ada.id}`);
  const reasons = async () => (await ada.get('/me/presence/recommenders')).items.map(({ reason }) => reason);
  const others = ['Also in Pottery · Follows you', 'Follows you'];
  expect(await reasons()).toEqual(['You have both worked at Tarn Pottery', ...others]);
  await ada.ok('POST', '/recommendation-requests', { toUserId: colleague.id, fieldId: ada.fieldId });
  expect(await reasons()).toEqual(others);
});

test('a profile features up to three of its own posts and achievements, while they last', async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  const [prize, skill] = await addEntries(ada, [{ kind: 'achievement', title: 'Gold medal' }, 'Glazing']);
  const [post, theirs] = [
    await ada.ok('POST', '/posts', { text: 'Mine' }),
    await ben.ok('POST', '/posts', { text: 'Theirs' }),
  ];
  const featured = async () => (await ben.get(`/users/${ada.id}/featured`)).items.map(({ text }) => text);
  expect((await ada.get('/me/featured/options')).items).toHaveLength(2);

  await ada.ok('PUT', '/me/featured', { ids: [post.id, prize.id] });
  for (const ids of [[theirs.id], [skill.id], Array(4).fill(post.id)])
    expect((await ada.send('PUT', '/me/featured', { ids })).status).toBe(400);
  expect(await featured()).toEqual(['Mine', 'Gold medal']);
  await ada.ok('DELETE', `/posts/${post.id}`);
  expect(await featured()).toEqual(['Gold medal']);
});

test('the public page is off by default, shows only the chosen fields, and keeps text as text', async () => {
  const ada = await server.member({
    displayName: 'Zoë Ørsted',
    headline: '</script><b>"Potter"',
    fields: ['Pottery', 'Spying'],
  });
  await ada.ok('PATCH', '/me', { phone: '0113 496 0000', contactEmail: 'zoe@example.com' });
  await addEntries(ada, [{ title: '<img src=x>', organization: 'Tarn' }]);
  await addEntries(ada, ['Lockpicking'], (await ada.get('/me')).fields[1].id);
  const open = () => fetch(`${server.url}/public/people/zoe-orsted`);

  const settings = await ada.get('/me/public-page');
  expect(settings).toEqual({ enabled: false, handle: 'zoe-orsted', fieldIds: [ada.fieldId] });
  expect((await open()).status).toBe(404);

  await ada.ok('PUT', '/me/public-page', { ...settings, enabled: true });
  const html = await (await open()).text();
  expect(html).toContain('<meta property="og:title" content="Zoë Ørsted">');
  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toMatch(/<b>|<img src=x|Spying|Lockpicking|0113|example\.com/);

  const namesake = await server.member({ displayName: 'Zoe Orsted' });
  expect((await namesake.get('/me/public-page')).handle).toMatch(/^zoe-orsted-\w+$/);
  const taken = await namesake.send('PUT', '/me/public-page', { ...settings, fieldIds: [] });
  expect([taken.status, Object.keys(taken.body.fields)]).toEqual([409, ['handle']]);

  await ada.ok('PUT', '/me/public-page', settings);
  expect((await open()).status).toBe(404);
});

import { applicationRoutes } from '@rung/shared/applications';
import { followRoutes } from '@rung/shared/follows';
import { commentRoutes, postRoutes } from '@rung/shared/posts';
import { memberRoutes } from '@rung/shared/profiles';
import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { call, queryClient, Unreachable } from '@/lib/api';
import { openCache } from '@/lib/api/stored-cache';
import { loadDrafts, readDraft, saveDraft } from '@/lib/drafts';
import { useDialogs, useToasts } from '@/lib/feedback';
import { pickPhotos } from '@/lib/files';
import { cancelQueued, enqueue, openOutbox, retryQueued, sendWaiting, useOutboxItems } from '@/lib/outbox';
import { currentAccountId, signIn, signOut, useSession } from '@/lib/session';
import { deviceStore } from '@/lib/storage';
import { answerWith, intercept } from './support/network';
import { emptyPickerCache, newMember, newVacancy, offerPhotos } from './support/scene';

const waiting = () => useOutboxItems.getState().items;
const details = (label: string, more = {}) => ({ label, invalidates: [], ...more });
const post = (text: string, more = {}) =>
  enqueue(postRoutes.publish, { body: { text } }, details(text, more));
const lost = () => Promise.reject(new TypeError('Network request failed'));

/** Forgets everything that a killed app would, and starts again from the device's storage. */
async function restart() {
  useSession.setState({ accessToken: null });
  await loadDrafts(currentAccountId());
  await openOutbox(currentAccountId());
}

async function signedIn(member?) {
  const who = member ?? (await newMember());
  await signIn(who.credentials);
  await restart();
  return who;
}

/** Sends without sitting out the backoff, until only parked items are left. */
const drained = () =>
  waitFor(
    () => {
      sendWaiting();
      expect(waiting().every((item) => item.parked)).toBe(true);
    },
    { interval: 5, timeout: 200_000 },
  );

async function readAll(member, route, params?) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.call(route, { params, query: { limit: 100, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}
const postsOf = async (member) => (await readAll(member, postRoutes.feed)).reverse();
const textsOf = async (member) => (await postsOf(member)).map(({ text }) => text);

afterEach(() => onlineManager.setOnline(true));

describe('the session', () => {
  it.each([false, true])(
    'shares one refresh among four expired calls (its first reply lost: %s)',
    async (losesReply) => {
      const member = await signedIn();
      let refreshes = 0;
      intercept(async ({ path }, forward) => {
        const answer = await forward();
        return path === '/auth/refresh' && ++refreshes === 1 && losesReply ? lost() : answer;
      });
      useSession.setState({ accessToken: 'expired' });
      const fourCalls = () => Promise.all([1, 2, 3, 4].map(() => call(memberRoutes.me)));

      if (losesReply) await fourCalls().catch((error) => expect(error).toBeInstanceOf(Unreachable));
      expect((await fourCalls()).map(({ id }) => id)).toEqual(Array(4).fill(member.id));
      expect(refreshes).toBe(losesReply ? 2 : 1);
    },
  );

  it('is not ended by being offline or by a failing server', async () => {
    const member = await signedIn();
    for (const failure of [lost, async () => answerWith(503)]) {
      intercept(failure);
      await expect(call(memberRoutes.me)).rejects.toThrow();
      expect(currentAccountId()).toBe(member.id);
    }
  });

  it('warns of unsent work on signing out, and the next member sees and sends none of it', async () => {
    const vacancy = await newVacancy(await newMember());
    const first = await signedIn();
    onlineManager.setOnline(false);
    saveDraft('note', 'Private');
    await enqueue(
      applicationRoutes.submit,
      { body: { vacancyId: vacancy.id, fieldId: first.fields[0].id } },
      details('Application'),
    );
    const leaving = signOut();
    expect(useDialogs.getState().question?.title).toBe('Sign out with unsent work?');
    useDialogs.getState().question?.answer(true);
    await leaving;

    onlineManager.setOnline(true);
    const second = await signedIn();
    expect([waiting(), readDraft('note')]).toEqual([[], undefined]);
    await post('Hello');
    for (const member of [first, second]) expect(await readAll(member, applicationRoutes.mine)).toEqual([]);

    await signedIn(first);
    await drained();
    expect(await readAll(first, applicationRoutes.mine)).toHaveLength(1);
  });

  it("drops another release's cache, and keeps the queue and drafts", async () => {
    const { id } = await signedIn();
    onlineManager.setOnline(false);
    saveDraft('note', 'Kept');
    await post('Kept too');
    await openCache(id);
    queryClient.setQueryData(['/feed', ''], 'cached');
    await waitFor(async () => expect(await deviceStore.get(`${id}/cache`)).toBeDefined());
    await openCache(id);
    expect(queryClient.getQueryData(['/feed', ''])).toBe('cached');

    await deviceStore.set(`${id}/cache`, { ...(await deviceStore.get(`${id}/cache`)), release: 'older' });
    await Promise.all([openCache(id), restart()]);
    expect([queryClient.getQueryData(['/feed', '']), readDraft('note'), waiting().length]).toEqual([
      undefined,
      'Kept',
      1,
    ]);
  });
});

describe('the outbox', () => {
  it('sends a post and an application once when each reply is lost, and reports no refusal', async () => {
    const vacancy = await newVacancy(await newMember());
    const member = await signedIn();
    const seen = new Set();
    intercept(async ({ path }, forward) => {
      const answer = await forward();
      return path.startsWith('/auth') || seen.has(path) ? answer : (seen.add(path), lost());
    });
    await post('Once');
    await enqueue(
      applicationRoutes.submit,
      { body: { vacancyId: vacancy.id, fieldId: member.fields[0].id } },
      details('Application'),
    );
    await drained();
    expect(await textsOf(member)).toEqual(['Once']);
    expect(await readAll(member, applicationRoutes.mine)).toHaveLength(1);
    expect(useToasts.getState().toasts).toEqual([]);
  });

  it("sends three photos after a restart, with the picker's cache emptied", async () => {
    const member = await signedIn();
    onlineManager.setOnline(false);
    offerPhotos(3);
    const media = (await pickPhotos(10)).map((url) => ({ url }));
    expect(await enqueue(postRoutes.publish, { body: { media } }, details('Photos'))).toEqual({
      status: 'waiting',
    });
    emptyPickerCache();
    await restart();
    onlineManager.setOnline(true);
    await drained();
    expect((await postsOf(member)).map((sent) => sent.media.length)).toEqual([3]);
  });

  it('gives a draft back on a refusal or Cancel', async () => {
    await signedIn();
    const tooLong = 'x'.repeat(3001);
    saveDraft('refused', tooLong);
    expect((await post(tooLong, { label: 'Your post', draftKey: 'refused' })).status).toBe('refused');
    expect(useToasts.getState().toasts.at(-1)?.message).toMatch(
      /^Your post was not sent\. .+ kept as a draft/,
    );

    onlineManager.setOnline(false);
    saveDraft('cancelled', 'Second thoughts');
    await post('Second thoughts', { draftKey: 'cancelled' });
    expect(readDraft('cancelled')).toBeUndefined();
    await cancelQueued(waiting()[0].id);
    await restart();
    expect([readDraft('refused'), readDraft('cancelled'), waiting()]).toEqual([
      tooLong,
      'Second thoughts',
      [],
    ]);
  });

  it('keeps an item on 401, 408 and 429, and sits out Retry-After', async () => {
    const member = await signedIn();
    const staged = [
      answerWith(401),
      answerWith(401),
      answerWith(408),
      answerWith(429, { 'Retry-After': '1' }),
    ];
    const times = [];
    intercept(
      async ({ path }, forward) =>
        (path === '/posts' && times.push(Date.now()) && staged.shift()) || forward(),
    );
    await post('Patient');
    await drained();
    expect(await textsOf(member)).toEqual(['Patient']);
    expect(times[4] - times[3]).toBeGreaterThanOrEqual(990);
  });

  it('parks an item after five server errors, with what depends on it, and sends the rest', async () => {
    const member = await signedIn();
    let errors = 0;
    intercept(async ({ body }, forward) =>
      String(body).includes('Cursed') && ++errors ? answerWith(500) : forward(),
    );
    await post('Cursed', { subject: 'thread' });
    await post('Dependent', { subject: 'thread' });
    await post('Unrelated');
    await drained();
    expect([errors, waiting().map(({ label }) => label), await textsOf(member)]).toEqual([
      5,
      ['Cursed', 'Dependent'],
      ['Unrelated'],
    ]);

    intercept();
    await retryQueued(waiting()[0].id);
    await drained();
    expect(await textsOf(member)).toEqual(['Unrelated', 'Cursed', 'Dependent']);
  });

  it('gives 200 mixed actions one effect each, in order, through drops, errors and restarts', async () => {
    let seed = 7;
    const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
    const admin = await newMember();
    const { orgId } = await newVacancy(admin);
    const thread = { id: (await admin.call(postRoutes.publish, { body: { text: 'Discuss' } })).id };
    const member = await signedIn();
    const expected = { posts: [], comments: [], applications: [], following: false };

    onlineManager.setOnline(false);
    for (let step = 0; step < 200; step++) {
      const text = `Action ${step}${step % 50 === 3 ? ' cursed' : ''}`;
      const kind = random();
      if (kind < 0.4) {
        if (kind < 0.05) offerPhotos(1);
        const media = kind < 0.05 ? (await pickPhotos()).map((url) => ({ url })) : [];
        await enqueue(postRoutes.publish, { body: { text, media } }, details(text));
        expected.posts.push(text);
      } else if (kind < 0.7) {
        await enqueue(commentRoutes.add, { params: thread, body: { text } }, details(text));
        expected.comments.push(text);
      } else if (kind < 0.8) {
        const body = {
          vacancyId: (await newVacancy(admin, { orgId })).id,
          fieldId: member.fields[0].id,
          coverNote: text,
        };
        await enqueue(applicationRoutes.submit, { body }, details(text));
        expected.applications.push(text);
      } else {
        expected.following = !expected.following;
        const params = { targetType: 'user', targetId: admin.id };
        await enqueue(
          expected.following ? followRoutes.follow : followRoutes.unfollow,
          { params },
          details(text, { subject: 'follow' }),
        );
      }
    }

    const parked = new Set();
    const stopWatching = useOutboxItems.subscribe(({ items }) =>
      items.forEach((item) => item.parked && parked.add(item.label)),
    );
    const faults = new Set();
    let cursed = true;
    intercept(async ({ body }, forward) => {
      if (cursed && String(body).includes('cursed')) return answerWith(500);
      const fault = ['request lost', 'reply lost', 'error before', 'error after', 'restart'][
        Math.floor(random() * 14)
      ];
      faults.add(fault);
      if (fault === 'request lost') return lost();
      if (fault === 'error before') return answerWith(503);
      const answer = await forward();
      if (fault === 'restart') await restart();
      if (fault === 'error after') return answerWith(502);
      return fault ? lost() : answer;
    });
    onlineManager.setOnline(true);
    // A restart empties the list in memory for a moment, so the stored queue is what counts.
    const stored = async () => (await deviceStore.list(`${member.id}/outbox/`)).map(([, item]) => item);
    do await drained();
    while ((await stored()).some((item) => !item.parked));
    cursed = false;
    while ((await stored()).length > 0) {
      await retryQueued((await stored())[0].id);
      await drained();
    }
    stopWatching();

    const actual = {
      posts: (await textsOf(member)).filter((text) => text !== 'Discuss'),
      comments: (await readAll(member, commentRoutes.list, thread)).map(({ text }) => text),
      applications: (await readAll(member, applicationRoutes.mine))
        .reverse()
        .map(({ coverNote }) => coverNote),
    };
    const neverParked = (texts) => texts.filter((text) => !parked.has(text));
    for (const [kind, texts] of Object.entries(actual)) {
      expect([...texts].sort()).toEqual([...expected[kind]].sort());
      expect(neverParked(texts)).toEqual(neverParked(expected[kind]));
    }
    expect((await member.call(memberRoutes.profile, { params: { id: admin.id } })).following).toBe(
      expected.following,
    );
    expect(faults.size).toBe(6);
    expect(parked.size).toBeGreaterThan(0);
  });
});

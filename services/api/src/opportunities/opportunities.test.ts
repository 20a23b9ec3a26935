import { randomUUID } from 'node:crypto';
import { addDays, addHours, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../test/test-server';
import { ChatService } from '../chat/chat.service';
import { Database } from '../platform/database/database';

const server = useServer();
const track = (member, job = {}) =>
  member.ok('POST', '/opportunities', {
    title: 'Analyst',
    organization: 'Acme',
    status: 'submitted',
    ...job,
  });
const titles = async (member, query) =>
  (await member.all(`/opportunities?${query}`)).map(({ title }) => title);
const nextUp = async (member) => (await member.all('/opportunities/next-up')).map(({ kind }) => kind);

describe('a vacancy here', () => {
  test('is one opportunity from saving through withdrawing and applying again', async () => {
    const [admin, member] = [await server.employer(), await server.member()];
    const vacancy = await admin.publish();
    await member.ok('PUT', `/vacancies/${vacancy.id}/save`);
    await member.ok('PUT', `/vacancies/${vacancy.id}/save`);
    expect(await member.all('/opportunities')).toMatchObject([
      { status: 'saved', organization: 'Larkfield Health' },
    ]);

    const first = await member.apply(vacancy);
    await member.ok('POST', `/applications/${first.id}/withdraw`);
    const second = await member.apply(vacancy);
    await admin.decide(second, 'shortlisted');
    await member.ok('DELETE', `/vacancies/${vacancy.id}/save`);

    expect(await member.all('/opportunities')).toMatchObject([
      { status: 'shortlisted', applicationId: second.id, archived: false },
    ]);
    const { id, moves } = await member.get(`/applications/${first.id}/opportunity`);
    expect(moves.map(({ status }) => status)).toEqual([
      'submitted',
      'withdrawn',
      'submitted',
      'viewed',
      'shortlisted',
    ]);
    expect((await member.send('POST', `/opportunities/${id}/status`, { status: 'hired' })).status).toBe(409);
    expect((await member.send('PATCH', `/opportunities/${id}`, { title: 'Chief' })).status).toBe(409);
    expect((await member.send('DELETE', `/opportunities/${id}`)).status).toBe(409);
  });

  test('leaves the list when unsaved, but keeps its notes for when it is saved again', async () => {
    const [admin, member] = [await server.employer(), await server.member()];
    const save = `/vacancies/${(await admin.publish()).id}/save`;
    await member.ok('PUT', save);
    await member.ok('DELETE', save);
    expect(await member.all('/opportunities')).toEqual([]);

    await member.ok('PUT', save);
    const [{ id }] = await member.all('/opportunities');
    await member.ok('PATCH', `/opportunities/${id}`, { notes: 'Ask about nights' });
    await member.ok('DELETE', save);
    expect(await member.all('/opportunities?archived=false')).toEqual([]);
    await member.ok('PUT', save);
    expect(await member.all('/opportunities?archived=false')).toMatchObject([
      { id, notes: 'Ask about nights' },
    ]);
    expect((await member.send('PUT', `/vacancies/${(await admin.draft()).id}/save`)).status).toBe(404);
  });

  test('shows its reply date, then suggests a follow-up, and is in Next up when about to close', async () => {
    const [admin, member] = [await server.employer(), await server.member()];
    const { id, replyDueAt } = await member.apply(await admin.publish({ replyDays: 20 }));
    await member.ok(
      'PUT',
      `/vacancies/${(await admin.publish({ closesAt: addDays(new Date(), 18) })).id}/save`,
    );
    expect((await member.get(`/applications/${id}/opportunity`)).next).toMatchObject({
      kind: 'reply_due',
      at: replyDueAt,
    });
    expect(await nextUp(member)).toEqual([]);

    await server.travelTo(addDays(new Date(), 15));
    expect(await nextUp(member)).toEqual(['closing']);
    await server.travelTo(addDays(new Date(), 6));
    expect(await nextUp(member)).toEqual(['follow_up']);
    const opportunity = await member.get(`/applications/${id}/opportunity`);
    expect(opportunity.employerContactId).toBe(admin.id);
    await member.ok('POST', `/opportunities/${opportunity.id}/followed-up`);
    expect(await nextUp(member)).toEqual([]);

    await server.travelTo(addDays(new Date(), 15));
    expect(await nextUp(member)).toEqual(['follow_up']);
    const thread = await member.ok('POST', '/threads', { userId: admin.id });
    await server.app
      .get(Database)
      .transaction(() =>
        server.app.get(ChatService).send(member.id, { threadId: thread.id, text: 'Any news?' }),
      );
    expect(await nextUp(member)).toEqual([]);
  });

  test("keeps the member's private records from the employer and everyone else", async () => {
    const [admin, member, stranger] = [await server.employer(), await server.member(), await server.member()];
    const vacancy = await admin.publish();
    const application = await member.apply(vacancy);
    await admin.decide(application, 'shortlisted');
    const asAdmin = () =>
      Promise.all(
        [
          `/applications/${application.id}`,
          `/applications/${application.id}/progress`,
          '/opportunities/next-up?side=admin',
        ].map((path) => admin.get(path)),
      );
    const before = await asAdmin();

    const path = `/opportunities/${(await member.get(`/applications/${application.id}/opportunity`)).id}`;
    const task = `${path}/tasks/${randomUUID()}`;
    await member.ok('PATCH', path, { notes: 'Second choice', archived: true });
    await member.ok('PUT', task, { title: 'Stall' });
    const interview = await member.ok('POST', `${path}/interviews`, { startsAt: addDays(new Date(), 1) });
    const offer = await member.ok('POST', `${path}/offers`, { amount: 1, currency: 'USD' });
    expect(await asAdmin()).toEqual(before);

    for (const other of [admin, stranger]) {
      const theirs = await track(other);
      const attempts = [
        ['GET', path],
        ['GET', `/applications/${application.id}/opportunity`],
        ['GET', `/interviews/${interview.id}/event.ics`],
        ['PATCH', path, { starred: true }],
        ['PUT', task, { title: 'Mine' }],
        ['PUT', task.replace(path, `/opportunities/${theirs.id}`), { title: 'Mine' }],
        ['DELETE', `/interviews/${interview.id}`],
        ['POST', `/interviews/${interview.id}/cancel`],
        ['POST', `/offers/${offer.id}/answer`, { answer: 'declined' }],
        ['POST', `/offers/${offer.id}/retract`],
      ];
      for (const attempt of attempts)
        expect([attempt, (await other.send(...attempt)).status]).toEqual([attempt, 404]);
    }
  });
});

describe('the list', () => {
  test('is searched, filtered and counted', async () => {
    const member = await server.member();
    await track(member, { title: 'Café Manager', location: 'Zürich', tags: ['Abroad'], starred: true });
    await track(member, { title: 'C++ Developer', status: 'rejected', notes: '100% remote' });
    await track(member, { title: 'Baker', status: 'saved', archived: true });

    expect(await titles(member, 'q=zurich CAFE')).toEqual(['Café Manager']);
    expect(await titles(member, 'q=%25')).toEqual(['C++ Developer']);
    expect(await titles(member, 'q=_')).toEqual([]);
    expect(await titles(member, 'tag=Abroad&starred=true')).toEqual(['Café Manager']);
    expect(await titles(member, 'group=rejected')).toEqual(['C++ Developer']);
    expect(await titles(member, 'limit=1')).toEqual(['Baker', 'C++ Developer', 'Café Manager']);
    expect(await member.get('/opportunities/counts?archived=false')).toMatchObject({
      groups: { saved: 0, submitted: 1, rejected: 1 },
      archived: 1,
      tags: ['Abroad'],
    });
  });

  test('refuses bad input beside its field', async () => {
    const member = await server.member();
    const refusal = async (job) =>
      Object.keys(
        (await member.send('POST', '/opportunities', { title: 'Cook', organization: 'Inn', ...job })).body
          .fields ?? {},
      );
    expect(await refusal({ url: 'javascript:alert(1)', organization: ' ' })).toEqual(['organization', 'url']);
    expect(await refusal({ status: 'submitted', appliedAt: addDays(new Date(), 3) })).toEqual(['appliedAt']);
    expect(await refusal({ status: 'submitted', appliedAt: addHours(new Date(), 13) })).toEqual([]);
    expect((await member.send('GET', '/opportunities/insights?timeZone=Mars')).status).toBe(400);
  });
});

describe('an outside job', () => {
  test('moves freely, and each move can be undone', async () => {
    const member = await server.member();
    const path = `/opportunities/${(await track(member, { status: 'saved' })).id}`;
    for (const status of ['hired', 'viewed']) await member.ok('POST', `${path}/status`, { status });
    expect((await member.ok('POST', `${path}/undo`)).status).toBe('hired');
    expect(await member.ok('POST', `${path}/undo`)).toMatchObject({
      status: 'saved',
      appliedAt: null,
      undoable: null,
    });
    expect((await member.send('POST', `${path}/undo`)).status).toBe(409);
  });

  test('taken from saved straight to an interview counts as applied, on a date that can be edited', async () => {
    const member = await server.member();
    const path = `/opportunities/${(await track(member, { status: 'saved' })).id}`;
    const startsAt = subDays(new Date(), 3).toISOString();
    const first = await member.ok('POST', `${path}/interviews`, { startsAt });
    expect(await member.get(path)).toMatchObject({ status: 'shortlisted', appliedAt: startsAt });
    expect((await member.get('/opportunities/insights')).funnel).toMatchObject({
      applied: 1,
      interviewed: 1,
    });

    const appliedAt = subDays(new Date(), 9).toISOString();
    await member.ok('PATCH', path, { appliedAt });
    await member.ok('POST', `${path}/interviews`, { startsAt });
    await member.ok('DELETE', `/interviews/${first.id}`);
    expect(await member.get(path)).toMatchObject({ status: 'shortlisted', appliedAt });
  });

  test('is hired by accepting its offer, and undoing that opens the offer again', async () => {
    const member = await server.member();
    const path = `/opportunities/${(await track(member)).id}`;
    const offer = await member.ok('POST', `${path}/offers`, { amount: 30, currency: 'usd', period: 'hour' });
    expect(await member.all('/opportunities/offers')).toMatchObject([
      { currency: 'USD', organization: 'Acme' },
    ]);
    await member.ok('POST', `/offers/${offer.id}/answer`, { answer: 'accepted' });
    expect((await member.get(path)).status).toBe('hired');
    expect(await member.ok('POST', `${path}/undo`)).toMatchObject({
      status: 'shortlisted',
      offers: [{ status: 'open' }],
    });
    expect(await member.ok('POST', `${path}/undo`)).toMatchObject({ status: 'submitted', offers: [] });
  });
});

describe('insights', () => {
  test('count the funnel from history, leaving out what was undone', async () => {
    const member = await server.member();
    const startsAt = subDays(new Date(), 1);
    for (const [source, status] of [
      ['Referral', 'rejected'],
      ['referral', 'hired'],
    ]) {
      const { id } = await track(member, { source });
      await member.ok('POST', `/opportunities/${id}/interviews`, { startsAt });
      await member.ok('POST', `/opportunities/${id}/status`, { status });
    }
    await track(member, { source: 'Board' });
    const mistaken = await track(member, { source: 'Board' });
    await member.ok('POST', `/opportunities/${mistaken.id}/interviews`, { startsAt });
    await member.ok('POST', `/opportunities/${mistaken.id}/undo`);
    await track(member, { status: 'saved' });

    const { funnel, bySource } = await member.get('/opportunities/insights');
    expect(funnel).toEqual({ applied: 4, heardBack: 2, interviewed: 2, offered: 1, hired: 1 });
    expect(bySource.map(({ applied, heardBack }) => [applied, heardBack])).toEqual([
      [2, 0],
      [2, 2],
    ]);
  });

  test("count weeks in the reader's time zone, against their goal", async () => {
    const member = await server.member();
    await member.ok('PUT', '/opportunities/goal', { weeklyGoal: 8 });
    const monday = (await member.get('/opportunities/insights')).weeks.at(-3).startsOn;
    await track(member, { appliedAt: `${monday}T05:30:00Z` });
    const weekIn = async (zone) =>
      (await member.get(`/opportunities/insights?timeZone=${zone}`)).weeks.find(
        ({ applied }) => applied === 1,
      ).startsOn;

    expect(await weekIn('Pacific/Auckland')).toBe(monday);
    expect(new Date(monday) - new Date(await weekIn('America/Los_Angeles'))).toBe(7 * 86_400_000);
    expect((await member.get('/opportunities/insights')).weeklyGoal).toBe(8);
  });
});

test('a task reminds once when it falls due, unless it is done', async () => {
  const member = await server.member();
  const path = `/opportunities/${(await track(member)).id}/tasks`;
  const [id, dueAt] = [randomUUID(), addHours(new Date(), 2)];
  await member.ok('PUT', `${path}/${id}`, { title: 'Send portfolio', dueAt });
  await member.ok('PUT', `${path}/${randomUUID()}`, { title: 'Call back', dueAt, done: true });
  await server.travelTo(addHours(dueAt, -1));
  expect(await member.notifications()).toEqual([]);

  await server.travelTo(addHours(dueAt, 1));
  await member.ok('PUT', `${path}/${id}`, { title: 'Send the portfolio', dueAt });
  await server.travelTo(addHours(dueAt, 2));
  expect(await member.notifications()).toMatchObject([
    { type: 'reminder.task', text: 'Due now: Send portfolio (Analyst at Acme).' },
  ]);
  expect(await nextUp(member)).toEqual(['task']);
});

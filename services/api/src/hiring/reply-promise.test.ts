import { addDays, addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { vacancyWith } from '../../test/hiring';
import { useServer } from '../../test/test-server';
import { ChatService } from '../chat/chat.service';
import { Database } from '../platform/database/database';

const server = useServer();

const ofType = async (member, type) =>
  (await member.notifications()).filter((notice) => notice.type === type);
const message = (from, to) =>
  server.app.get(Database).transaction(() => server.app.get(ChatService).sendTo(from.id, to.id, 'Hello'));

describe('the reply promise', () => {
  test("a decision or an admin's message is a reply; being viewed, or writing to the admin, is not", async () => {
    const { admin, members, ids, listed, decide } = await vacancyWith(server, ['Ann', 'Bo', 'Cy'], {
      replyDays: 5,
    });
    const viewed = await admin.ok('POST', `/applications/${ids[0]}/view`);
    await message(members[0], admin);
    await message(await server.employer('Rival'), members[0]);
    await message(admin, members[1]);
    await decide([ids[2]], 'shortlisted');

    expect(new Date(viewed.replyDueAt)).toEqual(addHours(viewed.createdAt, 5 * 24));
    expect(await listed('reply=owed')).toEqual(['Ann']);
    const { repliedAt } = await members[1].get(`/applications/${ids[1]}`);
    await decide([ids[1]], 'rejected');
    expect((await members[1].get(`/applications/${ids[1]}`)).repliedAt).toBe(repliedAt);
  });

  test('admins are reminded once, before the date, of those still unanswered', async () => {
    const start = new Date();
    const { admin, ids, listed, decide } = await vacancyWith(server, ['Ann', 'Bo', 'Cy']);
    await decide([ids[0]], 'rejected');

    await server.travelTo(addDays(start, 11));
    expect(await ofType(admin, 'reminder.reply')).toEqual([]);
    await server.travelTo(addDays(start, 13));
    expect(await listed('reply=overdue')).toEqual([]);
    expect(await admin.get('/hiring/overview')).toMatchObject({ unopened: 2, dueSoon: 2, overdue: 0 });
    await server.travelTo(addDays(start, 15));
    expect(await ofType(admin, 'reminder.reply')).toMatchObject([
      { text: 'Your reply is due soon to 2 applicants for Registered Nurse.' },
    ]);
    expect(await listed('reply=overdue')).toEqual(['Cy', 'Bo']);
    expect(await admin.get('/hiring/overview')).toMatchObject({
      overdue: 2,
      pipeline: { submitted: 2, rejected: 1 },
      pressing: [{ title: 'Registered Nurse', overdue: 2 }],
    });
  });

  test('the share answered on time shows once ten have fallen due, and leaves out early withdrawals', async () => {
    const start = new Date();
    const names = Array.from({ length: 10 }, (_, n) => `Person ${n}`);
    const { admin, members, vacancy, ids, decide } = await vacancyWith(server, names, { replyDays: 2 });
    const measured = async () =>
      (await members[0].get(`/organizations/${admin.orgId}/reply-record`)).measured;
    await members[9].ok('POST', `/applications/${ids[9]}/withdraw`);
    await decide(ids.slice(0, 7), 'rejected');

    await server.travelTo(addDays(start, 3));
    expect(await measured()).toBeNull();
    await decide([ids[7]], 'rejected');
    await members[9].apply(vacancy);
    await server.travelTo(addDays(start, 6));
    await server.travelTo(addDays(start, 7));
    expect(await measured()).toEqual({ due: 10, onTime: 7 });
  });
});

describe('closing', () => {
  test('those still waiting are told once, however often it closes', async () => {
    const { admin, members, ids, path, decide } = await vacancyWith(server, ['Ann', 'Bo']);
    await decide([ids[1]], 'rejected');
    for (const move of ['close', 'reopen', 'close']) await admin.ok('POST', `${path}/${move}`);

    expect(await ofType(members[0], 'application.closed')).toHaveLength(1);
    expect(await ofType(members[1], 'application.closed')).toEqual([]);
    expect((await decide([ids[0]], 'rejected')).moved).toEqual([ids[0]]);
  });

  test('when it closes by itself, the admins hear who is waiting too', async () => {
    const { admin, members } = await vacancyWith(server, ['Ann'], { closesAt: addDays(new Date(), 1) });
    await server.travelTo(addDays(new Date(), 2));

    expect(await ofType(members[0], 'application.closed')).toHaveLength(1);
    expect(await ofType(admin, 'reminder.closed')).toMatchObject([
      { text: 'Registered Nurse has closed with 1 applicant still waiting.' },
    ]);
  });
});

test('the funnel counts a viewer once a day, never an admin, and a shortlisting that ended in rejection', async () => {
  const { admin, members, ids, path, decide } = await vacancyWith(server, ['Ann', 'Bo', 'Cy']);
  for (const reader of [admin, members[0], members[0], members[1]]) await reader.get(path);
  expect((await admin.get(`${path}/funnel`)).views).toBe(2);
  await members[0].get(path);
  expect(await admin.get(`${path}/funnel`)).toMatchObject({ views: 2, medianReplyHours: null });

  await server.travelTo(addHours(new Date(), 24));
  await members[0].get(path);
  await decide([ids[0], ids[1]], 'shortlisted');
  await decide([ids[0]], 'rejected');
  await decide([ids[1]], 'hired');
  expect(await admin.get(`${path}/funnel`)).toEqual({
    views: 3,
    applications: 3,
    shortlisted: 2,
    hired: 1,
    replied: 2,
    medianReplyHours: expect.closeTo(24, 0),
  });
});

import { addDays, addMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();
const terms = { amount: 70_000, currency: 'USD' };
const inDays = (days) => addDays(new Date(), days).toISOString();
const kinds = async (member, side = 'applicant') =>
  (await member.all(`/opportunities/next-up?side=${side}`)).map(({ kind }) => kind);
const told = async (member, topic) =>
  (await member.notifications())
    .map(({ type }) => type)
    .filter((type) => type.startsWith(topic))
    .reverse();

async function shortlisted() {
  const [admin, member] = [await server.employer(), await server.member()];
  const application = await member.apply(await admin.publish());
  await admin.decide(application, 'shortlisted');
  return { admin, member, path: `/applications/${application.id}` };
}

describe('an interview', () => {
  test('is proposed, picked, moved and cancelled, and each side is told', async () => {
    const { admin, member, path } = await shortlisted();
    const slots = [inDays(3), inDays(2)];
    const at = `/interviews/${(await admin.ok('POST', `${path}/interviews`, { slots, place: 'Ward 4; east, door' })).id}`;
    expect(await kinds(member)).toEqual(['pick_time']);
    expect((await member.send('POST', `${at}/pick`, { startsAt: inDays(9) })).body.code).toBe(
      'time_not_offered',
    );
    await member.ok('POST', `${at}/pick`, { startsAt: slots[0] });
    expect([await kinds(member), await kinds(admin, 'admin')]).toEqual([['interview'], ['interview']]);

    const event = await member.get(`${at}/event.ics`);
    expect(event).toContain(`DTSTART:${slots[0].replace(/[-:]|\.\d+/g, '').slice(0, 13)}`);
    expect(event).toContain('LOCATION:Ward 4\\; east\\, door');
    expect(await admin.get(`${at}/event.ics`)).toContain('SUMMARY:Interview: Ada Quill for Registered Nurse');

    await admin.ok('POST', `${at}/reschedule`, { slots: [inDays(5)] });
    await member.ok('POST', `${at}/decline`);
    expect(await kinds(admin, 'admin')).toEqual(['times_declined']);
    await admin.ok('POST', `${at}/cancel`);
    expect(await told(member, 'interview')).toEqual([
      'interview.proposed',
      'interview.moved',
      'interview.cancelled',
    ]);
    expect(await told(admin, 'interview')).toEqual(['interview.scheduled', 'interview.declined']);
  });

  test('is refused for the wrong side, an outsider, a past time or an applicant who is not shortlisted', async () => {
    const { admin, member, path } = await shortlisted();
    const [rival, slots] = [await server.employer('Rival'), [inDays(1)]];
    const at = `/interviews/${(await admin.ok('POST', `${path}/interviews`, { slots })).id}`;
    const waiting = await rival.apply(await admin.publish());
    const answers = await Promise.all([
      member.send('POST', `${path}/interviews`, { slots }),
      admin.send('POST', `${at}/pick`, { startsAt: slots[0] }),
      rival.send('POST', `${at}/cancel`),
      rival.send('GET', `${path}/progress`),
      member.send('DELETE', at),
      admin.send('POST', `${path}/interviews`, { slots: [inDays(-1)] }),
      admin.send('POST', `/applications/${waiting.id}/interviews`, { slots }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([403, 403, 404, 404, 409, 400, 409]);
  });

  test('reminds both sides once, and nobody after it is cancelled', async () => {
    const { admin, member, path } = await shortlisted();
    const startsAt = inDays(2);
    for (const cancelled of [false, true]) {
      const { id } = await admin.ok('POST', `${path}/interviews`, { slots: [startsAt] });
      await member.ok('POST', `/interviews/${id}/pick`, { startsAt });
      if (cancelled) await admin.ok('POST', `/interviews/${id}/cancel`);
    }
    await server.travelTo(addMinutes(startsAt, -61));
    expect(await told(member, 'reminder')).toEqual([]);
    for (const minutes of [-59, -30]) await server.travelTo(addMinutes(startsAt, minutes));
    expect([await told(member, 'reminder'), await told(admin, 'reminder')]).toEqual([
      ['reminder.interview'],
      ['reminder.interview'],
    ]);
  });
});

describe('an offer', () => {
  test('is accepted only on the terms that were read, and prompts the admin to hire', async () => {
    const { admin, member, path } = await shortlisted();
    const at = `/offers/${(await admin.ok('POST', `${path}/offers`, terms)).id}`;
    expect((await admin.send('POST', `${path}/offers`, terms)).body.code).toBe('offer_stands');
    await admin.ok('POST', `${at}/revise`, { ...terms, amount: 65_000 });
    expect((await member.send('POST', `${at}/answer`, { answer: 'accepted', revision: 0 })).body.code).toBe(
      'offer_revised',
    );
    expect((await member.send('PUT', at, { ...terms, amount: 99_000 })).status).toBe(409);
    await member.ok('POST', `${at}/answer`, { answer: 'accepted', revision: 1 });

    expect((await member.get(path)).status).toBe('shortlisted');
    expect(await kinds(admin, 'admin')).toEqual(['offer_accepted']);
    await admin.ok('POST', `${path}/status`, { status: 'hired' });
    expect(await kinds(admin, 'admin')).toEqual([]);
    expect(await told(member, 'offer')).toEqual(['offer.made', 'offer.revised']);
  });

  test('accepted and taken back at the same moment goes one way', async () => {
    const { admin, member, path } = await shortlisted();
    const at = `/offers/${(await admin.ok('POST', `${path}/offers`, terms)).id}`;
    const answers = await Promise.all([
      member.send('POST', `${at}/answer`, { answer: 'accepted' }),
      admin.send('POST', `${at}/retract`),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('reminds once a day before its deadline, and cannot be accepted after it', async () => {
    const { admin, member, path } = await shortlisted();
    const deadline = inDays(3);
    const { id } = await admin.ok('POST', `${path}/offers`, { ...terms, deadline });
    for (const minutes of [-1400, -60, 1]) await server.travelTo(addMinutes(deadline, minutes));
    expect(await told(member, 'reminder')).toEqual(['reminder.offer']);
    expect((await member.send('POST', `/offers/${id}/answer`, { answer: 'accepted' })).body.code).toBe(
      'offer_expired',
    );
  });

  test('that was declined can be followed by a better one', async () => {
    const { admin, member, path } = await shortlisted();
    const { id } = await admin.ok('POST', `${path}/offers`, terms);
    await member.ok('POST', `/offers/${id}/answer`, { answer: 'declined' });
    expect(await kinds(admin, 'admin')).toEqual(['offer_declined']);
    await admin.ok('POST', `${path}/offers`, { ...terms, amount: 80_000 });
    expect(await member.get(`${path}/opportunity`)).toMatchObject({
      group: 'shortlisted',
      next: { kind: 'offer' },
    });
  });

  test('ends with a rejection, as does an interview that is still ahead', async () => {
    const { admin, member, path } = await shortlisted();
    await admin.ok('POST', `${path}/interviews`, { slots: [inDays(1)] });
    await admin.ok('POST', `${path}/offers`, terms);
    await admin.ok('POST', `${path}/status`, { status: 'rejected' });
    expect(await member.get(`${path}/progress`)).toMatchObject({
      interviews: [{ status: 'cancelled' }],
      offers: [{ status: 'retracted' }],
    });
    expect(await kinds(member)).toEqual([]);
  });
});

test('a shortlisted member who is no longer interested tells the admin, and it stays their own choice', async () => {
  const { admin, member, path } = await shortlisted();
  await admin.ok('POST', `${path}/interviews`, { slots: [inDays(1)] });
  expect((await member.send('POST', `${path}/withdraw`)).status).toBe(409);
  await member.ok('POST', `${path}/step-back`);
  expect(await told(admin, 'interview')).toEqual(['interview.stepped_back']);
  expect([await kinds(member), await kinds(admin, 'admin')]).toEqual([[], ['stepped_back']]);
  expect((await admin.send('POST', `${path}/offers`, terms)).body.code).toBe('stepped_back');

  await admin.ok('POST', `${path}/status`, { status: 'rejected' });
  expect(await member.all('/opportunities?group=withdrawn')).toMatchObject([
    { status: 'rejected', steppedBack: true },
  ]);
  expect((await member.notifications())[0].text).toContain('as you are no longer interested');
});

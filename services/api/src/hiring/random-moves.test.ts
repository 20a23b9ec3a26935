import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

const PEOPLE = 3;
const DECISIONS = ['shortlisted', 'rejected', 'hired'];
// Written out here, so that the test does not take the rules from the code that it checks.
const NEXT = {
  submitted: ['viewed', 'withdrawn'],
  viewed: [...DECISIONS, 'withdrawn'],
  shortlisted: ['rejected', 'hired'],
};

const person = fc.nat(PEOPLE - 1);
const status = fc.constantFrom('shortlisted', ...DECISIONS);
const anyMove = fc.oneof(
  { weight: 3, arbitrary: fc.record({ act: fc.constantFrom('apply', 'view', 'withdraw'), person }) },
  fc.record({ act: fc.constant('decide'), person, status }),
  fc.record({ act: fc.constant('decideMany'), people: fc.uniqueArray(person, { minLength: 1 }), status }),
);
/** The moves of one round are all sent at once. */
const anyRounds = fc.array(fc.array(anyMove, { minLength: 1, maxLength: 4 }), { minLength: 4, maxLength: 8 });

async function play(admin, members, rounds) {
  const vacancy = await admin.publish();
  const latest = await Promise.all(members.map(async (member) => (await member.apply(vacancy)).id));
  /** For each application, the statuses that a caller was told it had reached. */
  const told = new Map(latest.map((id) => [id, new Set(['submitted'])]));

  const send = ({ act, person, people, status }) => {
    const path = `/applications/${latest[person]}`;
    const member = members[person];
    if (act === 'apply')
      return member.send('POST', '/applications', { vacancyId: vacancy.id, fieldId: member.fieldId });
    if (act === 'withdraw') return member.send('POST', `${path}/withdraw`);
    if (act === 'view') return admin.send('POST', `${path}/view`);
    if (act === 'decide') return admin.send('POST', `${path}/status`, { status });
    const applicationIds = people.map((place) => latest[place]);
    return admin.send('POST', `/vacancies/${vacancy.id}/decisions`, { applicationIds, status });
  };
  const make = async (move) => {
    const { status, body } = await send(move);
    expect([200, 201, 409]).toContain(status);
    if (status === 201) told.set((latest[move.person] = body.id), new Set(['submitted']));
    if (status !== 200) return;
    for (const id of body.moved ?? [body.id]) told.get(id).add(body.status ?? move.status);
  };
  for (const round of rounds) await Promise.all(round.map(make));
  return { vacancy, latest, told };
}

test("after random moves by both sides, status, history, counts, notifications and the member's list agree", async () => {
  const [admin, ...members] = await Promise.all([
    server.employer(),
    ...Array.from({ length: PEOPLE }, () => server.member()),
  ]);

  const agreement = fc.asyncProperty(anyRounds, async (rounds) => {
    const { vacancy, latest, told } = await play(admin, members, rounds);
    const { items, counts } = await admin.get(`/vacancies/${vacancy.id}/applications?limit=100`);
    expect(items.map(({ id }) => id).sort()).toEqual([...told.keys()].sort());
    for (const [name, count] of Object.entries(counts)) {
      expect(items.filter(({ status }) => status === name)).toHaveLength(count);
    }
    const live = items.filter(({ status }) => status !== 'withdrawn');
    expect((await admin.get(`/vacancies/${vacancy.id}`)).applicantCount).toBe(live.length);
    expect(new Set(live.map(({ userId }) => userId)).size).toBe(live.length);

    for (const [place, member] of members.entries()) {
      const notices = (await member.get('/notifications?limit=100')).items;
      for (const { id, status, repliedAt } of items.filter(({ userId }) => userId === member.id)) {
        const history = (await member.get(`/applications/${id}`)).history.map((move) => move.status);
        expect(history.at(-1)).toBe(status);
        history.slice(1).forEach((step, before) => expect(NEXT[history[before]]).toContain(step));
        expect(repliedAt !== null).toBe(DECISIONS.includes(status));

        // Only being opened by a decision on many goes without an answer and a notification of its own.
        const announced = history.filter((step) => step !== 'viewed' || told.get(id).has('viewed'));
        expect(new Set(announced)).toEqual(told.get(id));
        const heard = notices.filter(({ targetPath }) => targetPath.endsWith(id)).map(({ type }) => type);
        expect(heard.toReversed()).toEqual(announced.slice(1).map((step) => `application.${step}`));
      }
      const tracked = (await member.all('/opportunities?limit=100')).filter(
        ({ vacancyId }) => vacancyId === vacancy.id,
      );
      expect(tracked).toMatchObject([{ status: items.find(({ id }) => id === latest[place]).status }]);
    }
  });
  await fc.assert(agreement, { seed: 20_270_106, numRuns: 20, endOnFailure: true });
}, 120_000);

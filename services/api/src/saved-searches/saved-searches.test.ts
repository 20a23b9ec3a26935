import { MAX_SAVED_SEARCHES } from '@rung/shared/jobs';
import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import type { Member } from '../../test/client';
import { lastingServer } from '../../test/lasting-server';
import { useServer } from '../../test/test-server';

const server = useServer();

const save = (member: Member, criteria: object) => member.ok('POST', '/saved-searches', { criteria });
const alerts = async (member: Member) =>
  (await member.notifications()).filter(({ type }) => type === 'alert.matches').map(({ text }) => text);
const wait = (hours: number, on = server) => on.travelTo(addHours(new Date(), hours));

describe('saved searches', () => {
  it("are a member's own, without repeats, up to a limit", async () => {
    const [member, other] = await Promise.all([server.member(), server.member()]);
    const { id } = await save(member, { q: 'cook', remote: false });
    expect((await save(member, { remote: false, q: ' cook ' })).id).toBe(id);
    expect((await member.send('POST', '/saved-searches', { criteria: { q: ' ' } })).status).toBe(400);

    const path = `/saved-searches/${id}`;
    expect((await other.send('GET', path)).status).toBe(404);
    expect((await other.send('PATCH', path, { alerts: false })).status).toBe(404);
    expect((await other.send('DELETE', path)).status).toBe(404);

    for (let more = 1; more < MAX_SAVED_SEARCHES; more++) await save(member, { minPay: more * 1e6 });
    expect((await member.send('POST', '/saved-searches', { criteria: { q: 'chef' } })).status).toBe(409);
    await member.ok('DELETE', path);
    expect(await member.all('/saved-searches')).toHaveLength(MAX_SAVED_SEARCHES - 1);
  });

  it('notify of new matches once each, and at most once a day', async () => {
    const [member, admin] = await Promise.all([server.member(), server.employer()]);
    await admin.publish({ title: 'Florist', type: 'part' });
    const { id } = await save(member, { q: 'florist', type: 'part' });
    await admin.publish({ title: 'Florist', type: 'full' });
    await wait(1);
    expect(await alerts(member)).toEqual([]);

    const first = await admin.publish({ title: 'Head Florist', type: 'part' });
    await wait(1);
    expect(await member.notifications()).toMatchObject([
      { text: 'A new job matches “florist · Part-time”.', targetPath: `/saved-searches/${id}` },
    ]);

    await admin.publish({ title: 'Florist', type: 'part' });
    await admin.publish({ title: 'Wedding Florist', type: 'part' });
    await admin.ok('POST', `/vacancies/${first.id}/close`);
    await admin.ok('POST', `/vacancies/${first.id}/reopen`);
    await wait(23);
    expect(await alerts(member)).toHaveLength(1);
    await wait(2);
    await wait(48);
    expect(await alerts(member)).toEqual([expect.stringContaining('2 new jobs match'), expect.any(String)]);
  });

  it('tell of a vacancy once though two searches find it, and not while they are off', async () => {
    const [keen, paused, admin] = await Promise.all([server.member(), server.member(), server.employer()]);
    await save(keen, { q: 'tiler' });
    await save(keen, { location: 'Tromsø' });
    const path = `/saved-searches/${(await save(paused, { q: 'tiler' })).id}`;
    await paused.ok('PATCH', path, { alerts: false });
    await admin.publish({ title: 'Tiler', location: 'Tromso' });
    await wait(1);
    await paused.ok('PATCH', path, { alerts: true });
    await wait(1);
    expect(await alerts(keen)).toHaveLength(1);
    expect(await alerts(paused)).toEqual([]);
  });

  it('notify once across restarts', async () => {
    const lasting = await lastingServer();
    const member = await lasting.member();
    await save(member, { q: 'nurse' });
    await (await lasting.employer()).publish();
    await lasting.restart();
    await wait(0.5, lasting);
    await lasting.restart();
    await wait(25, lasting);

    expect(await alerts(await lasting.signInAgain(member))).toHaveLength(1);
  });
});

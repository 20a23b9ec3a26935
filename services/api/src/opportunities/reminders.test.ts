import { randomUUID } from 'node:crypto';
import { addHours, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { lastingServer } from '../../test/lasting-server';

test(
  'a reminder fires once across a restart, whether it fell due before or during it',
  { timeout: 180_000 },
  async () => {
    const server = await lastingServer();
    const member = await server.member();
    const path = `/opportunities/${(await member.ok('POST', '/opportunities', { title: 'Cook', organization: 'Inn' })).id}`;
    const [dueAt, startsAt] = [addHours(new Date(), 1), addHours(new Date(), 5)];
    await member.ok('PUT', `${path}/tasks/${randomUUID()}`, { title: 'Prepare', dueAt });
    await member.ok('POST', `${path}/interviews`, { startsAt });
    await server.travelTo(addMinutes(dueAt, 1));
    expect(await member.notifications()).toMatchObject([{ type: 'reminder.task' }]);

    await server.restart();
    for (const minutes of [-30, -20]) await server.travelTo(addMinutes(startsAt, minutes));
    const returned = await server.signInAgain(member);
    expect(await returned.notifications()).toMatchObject([
      { text: 'Your interview with Inn for Cook starts in 30 minutes.' },
      { type: 'reminder.task' },
    ]);
  },
);

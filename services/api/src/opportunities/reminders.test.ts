import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addHours, addMinutes } from 'date-fns';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Member } from '../../test/client';
import { TestServer } from '../../test/test-server';
import { createServer } from '../create-server';
import { Settings } from '../platform/settings';

test(
  'a reminder fires once across a restart, whether it fell due before or during it',
  { timeout: 180_000 },
  async () => {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'rung-reminders-'));
    const server = new TestServer();
    async function start() {
      server.app = await createServer(new Settings({ DATA_DIR, RATE_LIMITS: 'off' }));
      await server.app.listen(0, '127.0.0.1');
      server.url = await server.app.getUrl();
    }
    await start();
    onTestFinished(async () => {
      vi.useRealTimers();
      await server.app.close();
      rmSync(DATA_DIR, { recursive: true });
    });

    const member = await server.member();
    const path = `/opportunities/${(await member.ok('POST', '/opportunities', { title: 'Cook', organization: 'Inn' })).id}`;
    const [dueAt, startsAt] = [addHours(new Date(), 1), addHours(new Date(), 5)];
    await member.ok('PUT', `${path}/tasks/${randomUUID()}`, { title: 'Prepare', dueAt });
    await member.ok('POST', `${path}/interviews`, { startsAt });
    await server.travelTo(addMinutes(dueAt, 1));
    expect(await member.notifications()).toMatchObject([{ type: 'reminder.task' }]);

    await server.app.close();
    await start();
    for (const minutes of [-30, -20]) await server.travelTo(addMinutes(startsAt, minutes));
    const returned = new Member(
      server.url,
      member.credentials,
      await server.visitor.ok('POST', '/auth/signin', member.credentials),
    );
    expect(await returned.notifications()).toMatchObject([
      { text: 'Your interview with Inn for Cook starts in 30 minutes.' },
      { type: 'reminder.task' },
    ]);
  },
);

import { addDays, addHours } from 'date-fns';
import { expect, test } from 'vitest';
import { vacancyWith } from '../../test/hiring';
import { lastingServer } from '../../test/lasting-server';

const reminders = async (admin) =>
  (await admin.notifications()).filter(({ type }) => type === 'reminder.reply');

test(
  'a reminder is sent once across a restart, whether it fell due before or during it',
  { timeout: 180_000 },
  async () => {
    const server = await lastingServer();
    const start = new Date();
    const { admin, members } = await vacancyWith(server, ['Ann'], { replyDays: 5 });
    await members[0].apply(await admin.publish({ title: 'Midwife', replyDays: 14 }));
    await server.travelTo(addDays(start, 4));
    expect(await reminders(admin)).toHaveLength(1);

    await server.restart();
    for (const days of [13, 13.5]) await server.travelTo(addHours(start, days * 24));
    expect(await reminders(await server.signInAgain(admin))).toMatchObject([
      { text: 'Your reply is due soon to 1 applicant for Midwife.' },
      { text: 'Your reply is due soon to 1 applicant for Registered Nurse.' },
    ]);
  },
);

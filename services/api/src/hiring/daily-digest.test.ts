import { addDays, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { tokenIn, useMailServer } from '../../test/mail-server';
import { useServer } from '../../test/test-server';

const mailbox = useMailServer();
const server = useServer(mailbox.env);

test('an admin gets one digest a day while something waits, until they turn it off', async () => {
  const admin = await server.employer();
  const noon = new Date(new Date().setUTCHours(12));
  async function digestsBy(day: number) {
    // Mail that one round of scheduled work queues leaves with the next.
    for (const minutes of [0, 20]) await server.travelTo(addMinutes(addDays(noon, day), minutes));
    return mailbox.to(admin).filter(({ subject }) => subject.startsWith('Hiring today'));
  }
  await server.travelTo(new Date());
  await server.visitor.ok('POST', '/mail/confirm', { token: tokenIn(mailbox.to(admin)[0]) });
  const vacancy = await admin.publish();
  expect(await digestsBy(1)).toEqual([]);

  await (await server.member()).apply(vacancy);
  expect(await digestsBy(2)).toMatchObject([
    {
      subject: 'Hiring today: 1 new applicant',
      text: expect.stringContaining('Registered Nurse: 1 new applicant'),
    },
  ]);
  expect(await digestsBy(3)).toHaveLength(2);
  await admin.ok('PUT', '/me/mail', { muted: ['digest'] });
  expect(await digestsBy(4)).toHaveLength(2);
});

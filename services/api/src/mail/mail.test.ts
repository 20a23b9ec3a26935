import { addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { tokenIn, useMailServer } from '../../test/mail-server';
import { useServer } from '../../test/test-server';

const mailbox = useMailServer();
const server = useServer(mailbox.env);

async function mailTo(member, minutesLater = 0) {
  await server.travelTo(addMinutes(new Date(), minutesLater));
  return mailbox.to(member);
}

async function confirmed(member) {
  await server.visitor.ok('POST', '/mail/confirm', { token: tokenIn((await mailTo(member))[0]) });
  return member;
}

const confirmedEmployer = async (name?) => confirmed(await server.employer(name));

async function applicantOf(admin) {
  const member = await confirmed(await server.member());
  const application = await member.apply(await admin.publish());
  return { member, application, news: async (later?) => (await mailTo(member, later)).slice(1) };
}

test('publishing needs a confirmed address', async () => {
  const admin = await server.employer();
  const publish = async () => admin.send('POST', `/vacancies/${(await admin.draft()).id}/publish`);
  expect(await publish()).toMatchObject({ status: 403, body: { code: 'address_unconfirmed' } });

  await confirmed(admin);
  expect((await publish()).status).toBe(200);
});

test('discovery needs a confirmed address', async () => {
  const search = (admin) => admin.send('GET', `/candidates?orgId=${admin.orgId}`);
  expect((await search(await server.employer())).body.code).toBe('address_unconfirmed');
  expect((await search(await confirmedEmployer())).status).toBe(200);
});

test('an address hears nothing of applications until it is confirmed', async () => {
  const [admin, member] = [await confirmedEmployer(), await server.member()];
  const application = await member.apply(await admin.publish());
  const subjects = async () => (await mailTo(member)).map(({ subject }) => subject);
  await admin.ok('POST', `/applications/${application.id}/view`);
  expect(await subjects()).toEqual(['Confirm your email address for Rung']);

  await confirmed(member);
  await admin.decide(application, 'shortlisted');
  expect((await subjects()).slice(1)).toEqual([expect.stringContaining('shortlisted')]);
});

test('a status change is mailed as plain text, with a link and a one-click opt-out', async () => {
  const admin = await confirmedEmployer('<b>Café</b>\nBcc: x@example.com');
  const { application, news } = await applicantOf(admin);
  await admin.ok('POST', `/applications/${application.id}/view`);

  const [mail] = await news();
  expect(mail.subject).toBe('<b>Café</b> Bcc: x@example.com viewed your application for Registered Nurse.');
  expect([mail.html, mail.bcc]).toEqual([undefined, undefined]);
  expect(mail.text).toContain(`https://rung.example/applications/${application.id}`);

  const optOut = mail.headers.find(({ key }) => key === 'list-unsubscribe').value;
  await server.visitor.ok('POST', new URL(optOut.slice(1, -1)).pathname);
  await admin.decide(application, 'shortlisted');
  expect(await news()).toHaveLength(1);
});

test('mail outlasts an outage of the mail server, and arrives once', async () => {
  const admin = await confirmedEmployer();
  const { application, news } = await applicantOf(admin);
  mailbox.refusing = true;
  await admin.ok('POST', `/applications/${application.id}/view`);
  expect(await news()).toEqual([]);

  mailbox.refusing = false;
  expect(await news(3)).toHaveLength(1);
  expect(await news(60)).toHaveLength(1);
});

test('a reset link sets a new password once, and ends every session', async () => {
  const member = await server.member();
  const { email } = member.credentials;
  await server.visitor.ok('POST', '/auth/password-resets', { email: 'nobody@example.com' });
  await server.visitor.ok('POST', '/auth/password-resets', { email });
  const token = tokenIn((await mailTo(member)).at(-1));

  await server.visitor.ok('PUT', '/auth/password', { token, password: 'a new password' });
  expect(
    (await server.visitor.send('PUT', '/auth/password', { token, password: 'yet another' })).status,
  ).toBe(403);
  expect((await member.send('GET', '/me')).status).toBe(401);
  await server.visitor.ok('POST', '/auth/signin', { email, password: 'a new password' });
});

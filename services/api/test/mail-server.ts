import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';

/** A mail server on loopback that keeps what it is sent. Call it before `useServer(mailbox.env)`. */
export function useMailServer() {
  const mails = [];
  const mailbox = {
    env: { SMTP_URL: '', PUBLIC_URL: 'https://rung.example', LOG_LEVEL: 'silent' },
    refusing: false,
    to: (member) => mails.filter((mail) => mail.to[0].address === member.credentials.email),
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_from, _session, done) => done(mailbox.refusing ? new Error('Try later') : undefined),
    async onData(stream, _session, done) {
      mails.push(await PostalMime.parse(await buffer(stream)));
      done();
    },
  });
  beforeAll(async () => {
    const listening = server.listen(0, '127.0.0.1');
    await once(listening, 'listening');
    mailbox.env.SMTP_URL = `smtp://127.0.0.1:${listening.address().port}`;
  });
  afterAll(() => new Promise((resolve) => server.close(resolve)));
  return mailbox;
}

export function tokenIn(mail: { text: string }) {
  return /token=(\S+)/.exec(mail.text)?.[1];
}

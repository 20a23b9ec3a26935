import { readdirSync } from 'node:fs';
import { addDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { beforeAll, describe, expect, test } from 'vitest';
import { Member, SMALL_PDF } from '../../test/client';
import { sampleMember } from '../../test/route-examples';
import { useServer } from '../../test/test-server';
import { Database } from '../platform/database/database';
import { Settings } from '../platform/settings';
import { plantSampleWorld } from '../sample/plant-sample-world';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../sample/sample-accounts';

const server = useServer();
const rows = (statement) => server.app.get(Database).rows(statement);
const storedFiles = () => readdirSync(server.app.get(Settings).folder('files'));

// The sample accounts have used every feature, which makes them the hardest to export and to erase.
beforeAll(() => plantSampleWorld(server.app));

async function tablesMentioning(traces) {
  const mentioning = [];
  for (const { name } of await rows(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  )) {
    const found = await rows(sql`select from ${sql.identifier(name)} t
      where t::text ilike any(${sql.param(traces.map((trace) => `%${trace}%`))}::text[]) limit 1`);
    if (found.length > 0) mentioning.push(name);
  }
  return mentioning;
}

test('changing a password needs the current one, and ends the other sessions', async () => {
  const member = await server.member();
  const elsewhere = new Member(
    server.url,
    member.credentials,
    await server.visitor.ok('POST', '/auth/signin', member.credentials),
  );
  const change = (currentPassword) =>
    member.send('PUT', '/me/password', { currentPassword, password: 'a new password' });

  expect((await change('a guess')).body.fields).toEqual({ currentPassword: 'This is not your password.' });
  expect((await change(member.credentials.password)).status).toBe(204);
  expect([(await member.send('GET', '/me')).status, (await elsewhere.send('GET', '/me')).status]).toEqual([
    200, 401,
  ]);
});

test('without a mail server, asking for a reset says so', async () => {
  expect(
    (await server.visitor.send('POST', '/auth/password-resets', { email: 'a@example.com' })).body.code,
  ).toBe('no_mail');
});

test("the archive holds the member's records and files", async () => {
  const seeker = await sampleMember(server, 'seeker');
  const { url } = await seeker.upload(SMALL_PDF, 'Lebenslauf: Ü.pdf');
  const archive = unzipSync(new Uint8Array(await (await seeker.fetch('/me/data.zip')).arrayBuffer()));
  const records = (name) => JSON.parse(strFromU8(archive[`${name}.json`]));

  expect(records('profile')).toMatchObject([{ email: seeker.credentials.email }]);
  expect(records('applications')).toHaveLength((await seeker.all('/applications/mine')).length);
  expect(strFromU8(archive[`files/${url.split('/').at(-1)}/Lebenslauf_ Ü.pdf`])).toBe(SMALL_PDF);
});

describe('deleting an account', () => {
  test.each(['seeker', 'professional', 'employer'])(
    'leaves nothing of the %s in any table or file',
    async (audience) => {
      const member = await sampleMember(server, audience);
      await member.ok('POST', '/posts', { text: 'Goodbye' }, { 'Idempotency-Key': 'last' });
      await member.upload();
      const ownFiles = await rows(
        sql`select id from files where owner_id = ${member.id} and type = 'document'`,
      );
      const traces = [
        member.id,
        member.credentials.email,
        SAMPLE_ACCOUNTS[audience].displayName,
        ...ownFiles.map(({ id }) => id),
      ];

      expect((await member.send('DELETE', '/me', { password: 'a guess' })).status).toBe(403);
      await member.ok('DELETE', '/me', { password: SAMPLE_PASSWORD });

      expect(await tablesMentioning(traces)).toEqual([]);
      const known = new Set((await rows(sql`select id from files`)).map(({ id }) => id));
      expect(storedFiles().filter((key) => !known.has(key.split('.')[0]))).toEqual([]);
      expect((await member.send('GET', '/me')).status).toBe(401);
    },
  );

  test('keeps every count right, and every group owned', async () => {
    const wrong = await rows(sql`
      select id from vacancies v where applicant_count <>
        (select count(*) from applications where vacancy_id = v.id and status <> 'withdrawn')
      union all select id from posts p where like_count <> (select count(*) from likes where post_id = p.id)
        or comment_count <> (select count(*) from comments where post_id = p.id)
      union all select id from groups g where owner_id is null
        or member_count <> (select count(*) from group_members where group_id = g.id)`);
    expect(wrong).toEqual([]);
  });

  test('closes the vacancies of a last admin, whose applicants keep their records', async () => {
    const [admin, member] = [await server.employer(), await server.member()];
    const { id } = await member.apply(await admin.publish());
    await admin.ok('DELETE', '/me', { password: admin.credentials.password });

    expect(await member.get(`/applications/${id}`)).toMatchObject({
      status: 'submitted',
      vacancy: { status: 'closed' },
    });
  });
});

test('an upload that nothing refers to is cleared after 30 days', async () => {
  const [admin, member] = [await server.employer(), await server.member()];
  const [unused, sent] = [await member.upload(), await member.upload()];
  await member.apply(await admin.publish(), { cvUrl: sent.url });
  await server.travelTo(addDays(new Date(), 31));

  expect([
    (await member.send('GET', unused.url)).status,
    (await member.send('GET', sent.url)).status,
  ]).toEqual([404, 200]);
  expect(storedFiles()).not.toContain(unused.url.split('/').at(-1));
});

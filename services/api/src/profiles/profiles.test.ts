import { fieldStrength, formatEntryDates } from '@rung/shared/profiles';
import { describe, expect, test } from 'vitest';
import { docxOf } from '../../test/cv-files';
import { useServer } from '../../test/test-server';

const server = useServer();

const fieldsOf = async (member) => (await member.get(`/users/${member.id}`)).fields;
const addField = (member, name) => member.send('POST', '/me/fields', { name });
const addEntry = (member, entry) => member.send('POST', `/me/fields/${member.fieldId}/entries`, entry);
const addSkill = async (member, title) => (await addEntry(member, { kind: 'skill', title })).body;

describe('fields', () => {
  test('stop at ten, even when added at once, and never repeat a name', async () => {
    const member = await server.member();
    expect((await addField(member, ' NURSING ')).body.fields).toHaveProperty('name');
    const answers = await Promise.all(Array.from({ length: 12 }, (_, at) => addField(member, `Field ${at}`)));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(9).fill(201), 409, 409, 409]);
  });

  test('are renamed and reordered', async () => {
    const member = await server.member({ fields: ['One', 'Two', 'Three'] });
    const [one, , three] = await fieldsOf(member);
    await member.ok('PATCH', `/me/fields/${one.id}`, { name: 'ONE' });
    await member.ok('PUT', '/me/fields/order', { ids: [three.id] });
    expect((await fieldsOf(member)).map(({ name }) => name)).toEqual(['Three', 'ONE', 'Two']);
  });

  test('take their entries with them and hand on their recommendations; the last one stays', async () => {
    const [member, writer] = await Promise.all([
      server.member({ fields: ['One', 'Two', 'Three'] }),
      server.member(),
    ]);
    const [one, two, three] = await fieldsOf(member);
    await addSkill(member, 'Triage');
    await member.ok('POST', '/recommendation-requests', { toUserId: writer.id, fieldId: one.id });
    await writer.ok('POST', '/recommendations', {
      subjectId: member.id,
      fieldId: one.id,
      text: 'Calm and careful. '.repeat(4),
    });
    expect((await member.send('DELETE', `/me/fields/${one.id}?moveTo=${writer.fieldId}`)).status).toBe(400);
    await member.ok('DELETE', `/me/fields/${one.id}?moveTo=${three.id}`);
    expect(
      (await fieldsOf(member)).map((field) => [field.entries.length, field.recommendations.length]),
    ).toEqual([
      [0, 0],
      [0, 1],
    ]);
    await member.ok('DELETE', `/me/fields/${two.id}`);
    expect((await member.send('DELETE', `/me/fields/${three.id}`)).body.code).toBe('last_field');
  });
});

describe('entries', () => {
  test('keep the precision of their dates', async () => {
    const member = await server.member();
    const { body: degree } = await addEntry(member, {
      kind: 'qualification',
      title: 'BSc',
      startDate: '2014',
      endDate: '2017',
    });
    const { body: job } = await addEntry(member, {
      kind: 'experience',
      title: 'Nurse',
      startDate: '2021-03-01',
    });
    const saved = await member.ok('PUT', `/me/entries/${job.id}`, job);
    expect([formatEntryDates(degree), formatEntryDates(saved), saved.startDate]).toEqual([
      '2014 – 2017',
      'Mar 2021 – Present',
      '2021-03-01',
    ]);
  });

  test.each([
    ['title', { title: '  ' }],
    ['startDate', { startDate: '2021-02-30' }],
    ['endDate', { startDate: '2021-03', endDate: '2020' }],
    ['orgId', { orgId: 'acme' }],
  ])('refuse a bad %s beside its input', async (name, entry) => {
    const { status, body } = await addEntry(await server.member(), {
      kind: 'experience',
      title: 'Nurse',
      ...entry,
    });
    expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
  });

  test('are reordered, and copied to another field once', async () => {
    const member = await server.member({ fields: ['One', 'Two'] });
    const [first, second] = [await addSkill(member, 'First'), await addSkill(member, 'Second')];
    await member.ok('PUT', `/me/fields/${member.fieldId}/entries/order`, { ids: [second.id, first.id] });
    const fieldId = (await fieldsOf(member))[1].id;
    await member.ok('POST', `/me/entries/${first.id}/copy`, { fieldId });
    expect((await member.send('POST', `/me/entries/${first.id}/copy`, { fieldId })).status).toBe(409);
    expect((await fieldsOf(member)).map(({ entries }) => entries.map(({ title }) => title))).toEqual([
      ['Second', 'First'],
      ['First'],
    ]);
  });

  test("a certificate's file is a PDF or an image, open to members while it is on the profile", async () => {
    const [member, reader] = await Promise.all([server.member(), server.member()]);
    const certify = (fileUrl) => addEntry(member, { kind: 'certificate', title: 'First Aid', fileUrl });
    expect((await certify((await member.upload(docxOf(''), 'a.docx')).url)).body.fields.fileUrl).toBe(
      'Use an image or a PDF.',
    );
    expect((await certify((await reader.upload()).url)).status).toBe(400);
    const { body: entry } = await certify((await member.upload()).url);
    expect([
      (await reader.fetch(entry.fileUrl)).status,
      (await server.visitor.fetch(entry.fileUrl)).status,
    ]).toEqual([200, 401]);
    await member.ok('DELETE', `/me/entries/${entry.id}`);
    expect((await reader.fetch(entry.fileUrl)).status).toBe(404);
  });
});

test("nobody edits another member's fields or entries", async () => {
  const [member, other] = await Promise.all([server.member(), server.member({ fields: ['One', 'Two'] })]);
  const entry = await addSkill(member, 'Triage');
  const field = `/me/fields/${member.fieldId}`;
  for (const [method, path, body] of [
    ['PATCH', field, { name: 'Taken' }],
    ['DELETE', field],
    ['POST', `${field}/entries`, entry],
    ['PUT', `${field}/entries/order`, { ids: [entry.id] }],
    ['PUT', `/me/entries/${entry.id}`, entry],
    ['POST', `/me/entries/${entry.id}/copy`, { fieldId: other.fieldId }],
    ['DELETE', `/me/entries/${entry.id}`],
  ]) {
    expect((await other.send(method, path, body)).status, `${method} ${path}`).toBe(404);
  }
});

test('the phone and contact address go out with an application and nowhere else; links cannot be script', async () => {
  const [member, admin] = await Promise.all([server.member(), server.employer()]);
  const contact = { phone: '0113 496 0000', contactEmail: 'ada@work.example' };
  await member.ok('PATCH', '/me', { ...contact, links: ['example.com'] });
  expect((await member.send('PATCH', '/me', { links: ['javascript:alert(1)'] })).status).toBe(400);
  const profile = await admin.get(`/users/${member.id}`);
  expect(profile.links).toEqual(['https://example.com']);
  expect(JSON.stringify(profile)).not.toMatch(/0113 496|@/);
  const { id } = await member.apply(await admin.publish());
  expect((await admin.get(`/applications/${id}`)).snapshot).toMatchObject(contact);
});

test('strength names the skill that most open jobs ask for', async () => {
  const [member, admin] = await Promise.all([
    server.member({ fields: ['Data Analysis'] }),
    server.employer(),
  ]);
  for (const mustHave of [['SQL', 'Python'], ['SQL']])
    await admin.publish({ title: 'Data Analyst', fieldTags: ['Data Analysis'], mustHave });
  const strength = async () => {
    const profile = await member.get(`/users/${member.id}`);
    return fieldStrength(
      profile,
      profile.fields[0],
      (await member.get(`/me/fields/${member.fieldId}/skill-demand`)).skills,
    );
  };
  expect(await strength()).toMatchObject({ fraction: 0, next: { action: 'Add experience' } });
  await addEntry(member, { kind: 'experience', title: 'Data Analyst', startDate: '2020' });
  expect((await strength()).next.effect).toBe('Adding SQL would meet a requirement in 2 open jobs.');
  await addSkill(member, 'sql');
  expect(await strength()).toMatchObject({ fraction: 0.3, next: { skill: 'Python' } });
});

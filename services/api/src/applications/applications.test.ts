import { describe, expect, test } from 'vitest';
import { SMALL_PDF } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

async function openVacancy() {
  const [admin, member] = await Promise.all([server.employer(), server.member()]);
  const vacancy = await admin.publish();
  const submit = (extra = {}, headers = {}) =>
    member.send(
      'POST',
      '/applications',
      { vacancyId: vacancy.id, fieldId: member.fieldId, ...extra },
      headers,
    );
  const applicantCount = async () => (await admin.get('/vacancies/mine')).items[0].applicantCount;
  return { admin, member, vacancy, submit, applicantCount };
}

describe('applying', () => {
  test('twenty submissions at once make one application; after withdrawing, another can be made', async () => {
    const { admin, member, submit, applicantCount } = await openVacancy();
    const answers = await Promise.all(Array.from({ length: 20 }, () => submit()));

    const [first, ...more] = answers.filter(({ status }) => status === 201);
    expect(more).toEqual([]);
    expect(answers.filter(({ body }) => body.message === 'Already applied')).toHaveLength(19);
    expect(await admin.notifications()).toHaveLength(1);

    await member.ok('POST', `/applications/${first.body.id}/withdraw`);
    expect((await submit()).status).toBe(201);
    expect((await member.all('/applications/mine')).map(({ status }) => status)).toEqual([
      'submitted',
      'withdrawn',
    ]);
    expect(await applicantCount()).toBe(1);
  });

  test('a repeat with the same idempotency key gets the first answer, also when they arrive together', async () => {
    const { admin, submit, applicantCount } = await openVacancy();
    const repeat = () => submit({}, { 'Idempotency-Key': 'one' });
    const answers = [...(await Promise.all([repeat(), repeat(), repeat()])), await repeat()];

    for (const { status, body } of answers)
      expect({ status, body }).toEqual({ status: 201, body: answers[0].body });
    expect(await applicantCount()).toBe(1);
    expect(await admin.notifications()).toHaveLength(1);
  });

  test('a closed vacancy keeps its applications and takes no more', async () => {
    const { admin, member, vacancy, submit } = await openVacancy();
    const earlier = await (await server.member()).apply(vacancy);
    await admin.ok('POST', `/vacancies/${vacancy.id}/close`);

    expect(await submit()).toMatchObject({ status: 409, body: { code: 'vacancy_closed' } });
    expect(await member.all('/applications/mine')).toEqual([]);
    expect((await admin.get(`/applications/${earlier.id}`)).status).toBe('submitted');
  });

  test("another member's field or file is refused", async () => {
    const { submit } = await openVacancy();
    const other = await server.member();

    expect((await submit({ fieldId: other.fieldId })).body.fields).toHaveProperty('fieldId');
    expect((await submit({ cvUrl: (await other.upload()).url })).body.fields).toHaveProperty('cvUrl');
  });

  test('the employer still sees what was sent after the field is deleted', async () => {
    const { admin, member, vacancy } = await openVacancy();
    const certificate = await member.upload(SMALL_PDF, 'licence.pdf');
    await member.ok('POST', `/me/fields/${member.fieldId}/entries`, {
      kind: 'certificate',
      title: 'RN',
      fileUrl: certificate.url,
    });
    await member.ok('PATCH', '/me', { phone: '555 0100' });
    const { id, cvUrl } = await member.apply(vacancy, { cvUrl: (await member.upload()).url });
    await member.ok('POST', '/me/fields', { name: 'Baking' });
    await member.ok('DELETE', `/me/fields/${member.fieldId}`);
    await admin.ok('PATCH', `/vacancies/${vacancy.id}`, { title: 'Ward Manager' });

    expect(await admin.get(`/applications/${id}`)).toMatchObject({
      fieldId: null,
      snapshot: { fieldName: 'Nursing', phone: '555 0100', entries: [{ title: 'RN' }] },
      ad: { title: 'Registered Nurse' },
    });
    expect(await admin.get(cvUrl)).toBe(SMALL_PDF);
    expect(await admin.get(certificate.url)).toBe(SMALL_PDF);
  });

  test('an application and its CV open only for the applicant and the admins applied to', async () => {
    const { admin, member, vacancy } = await openVacancy();
    const cv = await member.upload();
    expect((await admin.send('GET', cv.url)).status).toBe(404);
    const { id } = await member.apply(vacancy, { cvUrl: cv.url });

    const readers = [member, admin, server.visitor, await server.member(), await server.employer('Rival')];
    for (const path of [cv.url, `/applications/${id}`]) {
      const answers = await Promise.all(readers.map((reader) => reader.send('GET', path)));
      expect(answers.map(({ status }) => status)).toEqual([200, 200, 401, 404, 404]);
    }
  });
});

describe('status moves', () => {
  test('only opening makes an application viewed, once, and each change notifies the applicant', async () => {
    const { admin, member, vacancy } = await openVacancy();
    const { id } = await member.apply(vacancy);
    expect((await admin.get(`/applications/${id}`)).status).toBe('submitted');

    await admin.ok('POST', `/applications/${id}/view`);
    const { history } = await admin.decide({ id }, 'shortlisted');

    expect(history.map(({ status }) => status)).toEqual(['submitted', 'viewed', 'shortlisted']);
    expect(await member.notifications()).toMatchObject([
      { type: 'application.shortlisted', targetPath: `/applications/${id}` },
      { type: 'application.viewed' },
    ]);
  });

  test('moves outside the rules are refused', async () => {
    const { admin, member, vacancy } = await openVacancy();
    const { id } = await member.apply(vacancy);
    const setStatus = async (actor, status) =>
      (await actor.send('POST', `/applications/${id}/status`, { status })).status;

    expect(await setStatus(admin, 'shortlisted')).toBe(409);
    expect(await setStatus(admin, 'withdrawn')).toBe(409);
    expect(await setStatus(member, 'hired')).toBe(403);
    await admin.decide({ id }, 'shortlisted');
    expect((await member.send('POST', `/applications/${id}/withdraw`)).status).toBe(409);
    expect((await admin.send('POST', `/applications/${id}/withdraw`)).status).toBe(403);
    expect(await setStatus(admin, 'rejected')).toBe(200);
    expect(await setStatus(admin, 'hired')).toBe(409);
  });

  test('of a withdrawal and a shortlisting at the same moment, one wins and the other is told', async () => {
    const { admin, member, vacancy } = await openVacancy();
    const { id } = await member.apply(vacancy);
    await admin.ok('POST', `/applications/${id}/view`);

    const answers = await Promise.all([
      member.send('POST', `/applications/${id}/withdraw`),
      admin.send('POST', `/applications/${id}/status`, { status: 'shortlisted' }),
    ]);
    const [won, lost] = answers.toSorted((a, b) => a.status - b.status);
    expect([won.status, lost.status]).toEqual([200, 409]);
    expect(lost.body.message).toContain(`has been ${won.body.status}`);
  });
});

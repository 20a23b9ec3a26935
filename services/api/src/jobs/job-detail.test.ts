import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

describe('Job Detail', () => {
  it("holds the reader's own live application, as the list does", async () => {
    const [admin, seeker, other] = await Promise.all([server.employer(), server.member(), server.member()]);
    const vacancy = await admin.publish();
    const path = `/vacancies/${vacancy.id}`;
    expect(await seeker.get(path)).toMatchObject({ description: vacancy.description, myApplication: null });

    const { id } = await seeker.apply(vacancy);
    const applied = { myApplication: { id, status: 'submitted' } };
    expect(await seeker.get(path)).toMatchObject(applied);
    expect(await seeker.all(`/vacancies?orgId=${admin.orgId}`)).toMatchObject([applied]);
    expect((await other.get(path)).myApplication).toBeNull();

    await seeker.ok('POST', `/applications/${id}/withdraw`);
    expect((await seeker.get(path)).myApplication).toBeNull();
  });

  it('says whether the reader has saved it, as the list does', async () => {
    const [admin, seeker] = await Promise.all([server.employer(), server.member()]);
    const path = `/vacancies/${(await admin.publish()).id}`;
    await seeker.ok('PUT', `${path}/save`);
    expect((await seeker.get(path)).saved).toBe(true);
    expect(await seeker.all(`/vacancies?orgId=${admin.orgId}`)).toMatchObject([{ saved: true }]);
    expect((await admin.get(path)).saved).toBe(false);
    await seeker.ok('DELETE', `${path}/save`);
    expect((await seeker.get(path)).saved).toBe(false);
  });

  it('answers each of many who ask at once about themselves', async () => {
    const [admin, ...seekers] = await Promise.all([server.employer(), server.member(), server.member()]);
    const jobs = await Promise.all(seekers.map(() => admin.publish()));
    const sent = await Promise.all(seekers.map((seeker, place) => seeker.apply(jobs[place])));
    const askAll = () => seekers.flatMap((seeker) => jobs.map(({ id }) => seeker.get(`/vacancies/${id}`)));
    const answers = await Promise.all([...askAll(), ...askAll()]);
    const expected = [sent[0].id, undefined, undefined, sent[1].id];
    expect(answers.map(({ myApplication }) => myApplication?.id)).toEqual([...expected, ...expected]);
    expect(answers.map(({ match }) => match.fieldId).slice(1, 3)).toEqual(sent.map(({ fieldId }) => fieldId));
  });

  it('shows a draft only to its admins, and nothing to a visitor', async () => {
    const [admin, seeker] = await Promise.all([server.employer(), server.member()]);
    const path = `/vacancies/${(await admin.draft()).id}`;
    expect((await admin.get(path)).status).toBe('draft');
    expect((await seeker.send('GET', path)).status).toBe(404);
    expect((await server.visitor.send('GET', path)).status).toBe(401);
    expect((await server.visitor.send('GET', '/vacancies')).status).toBe(401);
  });
});

import { describe, expect, test } from 'vitest';
import { answers, joinTeam, QUESTIONS, vacancyWith } from '../../test/hiring';
import { useServer } from '../../test/test-server';

const server = useServer();

describe('the applicant list', () => {
  test('listing, selecting and exporting make nothing viewed', async () => {
    const { admin, members, ids, path } = await vacancyWith(server, ['Ann', 'Bo']);
    await admin.get(`${path}/applications/ids`);
    await admin.get(`${path}/applications/export.csv`);
    await admin.get(`/applications/${ids[0]}/team`);

    expect((await admin.get(`${path}/applications`)).counts).toMatchObject({ submitted: 2, viewed: 0 });
    expect(await members[0].notifications()).toEqual([]);
  });

  test('it is searched by name and by what was sent, whatever the accents', async () => {
    const { vacancy, listed } = await vacancyWith(server, ['Zoë Müller', 'Bo Chen']);
    const coder = await server.member({ displayName: 'Cy Dunn' });
    await coder.ok('POST', `/me/fields/${coder.fieldId}/entries`, { kind: 'skill', title: 'C++' });
    await coder.apply(vacancy, { coverNote: 'I ran the triage desk.' });

    expect(await listed('q=mull+zoe')).toEqual(['Zoë Müller']);
    expect(await listed('q=c%2B%2B')).toEqual(['Cy Dunn']);
    expect(await listed('q=triage')).toEqual(['Cy Dunn']);
    for (const q of ['c', '%25', '_', '%22']) expect(await listed(`q=${q}`)).toEqual([]);
  });

  test('answers filter it, and the counts follow', async () => {
    const { admin, vacancy, path, listed } = await vacancyWith(server, [], { questions: QUESTIONS });
    await (
      await server.member({ displayName: 'Ann' })
    ).apply(vacancy, { answers: answers(true, 'Surgical', 10, 'I drive') });
    await (
      await server.member({ displayName: 'Bo' })
    ).apply(vacancy, { answers: answers(false, 'Children', 2.5) });

    expect(await listed('answer1=no')).toEqual(['Bo']);
    expect(await listed('answer2=Surgical')).toEqual(['Ann']);
    expect(await listed('answer3=3')).toEqual(['Ann']);
    expect(await listed('answer4=DRIVE')).toEqual(['Ann']);
    expect(await listed('answer1=yes&answer2=Children')).toEqual([]);
    expect((await admin.get(`${path}/applications?answer1=no&status=hired`)).counts.submitted).toBe(1);
    expect((await admin.send('GET', `${path}/applications?answer3=many`)).body.fields).toHaveProperty(
      'answer3',
    );
  });

  test('each order pages without repeats or gaps', async () => {
    const { admin, ids, listed, decide } = await vacancyWith(server, ['Ann', 'Bo', 'Cy', 'Di']);
    await admin.ok('PUT', `/applications/${ids[1]}/rating`, { stars: 5 });
    await admin.ok('PUT', `/applications/${ids[0]}/rating`, { stars: 2 });
    await decide([ids[0]], 'rejected');

    expect(await listed('limit=1')).toEqual(['Di', 'Cy', 'Bo', 'Ann']);
    expect(await listed('limit=1&sort=rating')).toEqual(['Bo', 'Ann', 'Di', 'Cy']);
    expect(await listed('limit=1&sort=due')).toEqual(['Bo', 'Cy', 'Di', 'Ann']);
    expect(await listed('minRating=3')).toEqual(['Bo']);
    expect(await listed('status=undecided&hasCv=false')).toEqual(['Di', 'Cy', 'Bo']);
  });

  test('the order by fit follows what the vacancy asks for now, and both sides read the same criteria', async () => {
    const { admin, vacancy, path, listed } = await vacancyWith(server, [], { mustHave: ['Triage'] });
    const applyWith = async (displayName, title) => {
      const member = await server.member({ displayName });
      await member.ok('POST', `/me/fields/${member.fieldId}/entries`, { kind: 'skill', title });
      return { member, fit: `/applications/${(await member.apply(vacancy)).id}/fit` };
    };
    const ann = await applyWith('Ann', 'Triage');
    const bo = await applyWith('Bo', 'Payroll');

    expect(await listed('sort=fit&limit=1')).toEqual(['Ann', 'Bo']);
    expect((await admin.get(ann.fit)).criteria).toContainEqual(
      expect.objectContaining({ label: 'Triage', state: 'met' }),
    );
    expect(await ann.member.get(ann.fit)).toEqual(await admin.get(ann.fit));
    expect((await bo.member.send('GET', ann.fit)).status).toBe(404);
    await admin.ok('PATCH', path, { mustHave: ['Payroll'] });
    const { items } = await admin.get(`${path}/applications`);
    for (const [band, levels] of Object.entries({ strong: /strong/, good: /good/, weak: /partial|slight/ })) {
      const inBand = items.filter(({ match }) => levels.test(match.level)).map(({ id }) => id);
      expect((await admin.get(`${path}/applications/ids?fit=${band}`)).ids).toEqual(inBand);
    }
    expect(await listed('sort=fit&limit=1')).toEqual(['Bo', 'Ann']);
  });

  test('the export has a column for each question, and no formulas', async () => {
    const { admin, vacancy, path } = await vacancyWith(server, [], { questions: QUESTIONS });
    const member = await server.member({ displayName: 'Zoë "Z", Jr' });
    await member.apply(vacancy, { coverNote: '=1+1', answers: answers(false, 'Children', 2.5) });

    const [header, row] = (await admin.get(`${path}/applications/export.csv`)).split('\r\n');
    expect(header).toMatch(
      /Cover note,Can you work nights\?,Which ward\?,Years on a ward\?,Anything else\?$/,
    );
    expect(row).toMatch(/^"Zoë ""Z"", Jr",.*,Submitted,.*,"'=1\+1",No,Children,2.5,$/);
  });

  test('an export with names hidden holds no name or contact details', async () => {
    const { admin, vacancy, path } = await vacancyWith(server, []);
    const member = await server.member({ displayName: 'Zoë Müller', headline: 'Zoë the nurse' });
    await member.ok('PATCH', '/me', { phone: '+44 20 7946 0000', contactEmail: 'zm@example.com' });
    await member.apply(vacancy, { coverNote: 'Write to zm@example.com. ZOË MÜLLER' });

    const csv = await admin.get(`${path}/applications/export.csv?hideNames=true`);
    expect(csv).toMatch(/Candidate \d{6},\[name\] the nurse,Nursing/);
    expect(csv).not.toMatch(/zoë|müller|zm@|7946/i);
  });

  test('nobody but the team can read or change any of it', async () => {
    const { members, ids, path } = await vacancyWith(server, ['Ann']);
    const application = `/applications/${ids[0]}`;
    const calls = [
      ['GET', `${path}/applications`],
      ['GET', `${path}/applications/ids`],
      ['GET', `${path}/applications/export.csv`],
      ['GET', `${path}/funnel`],
      ['POST', `${path}/decisions`, { applicationIds: ids, status: 'hired' }],
      ['GET', `${application}/team`],
      ['POST', `${application}/team-notes`, { text: 'Hire me' }],
      ['PUT', `${application}/rating`, { stars: 5 }],
    ];
    for (const outsider of [members[0], await server.employer('Rival')]) {
      for (const call of calls) expect([403, 404]).toContain((await outsider.send(...call)).status);
    }
  });
});

describe('team notes and ratings', () => {
  test('they say who did what, and only its author deletes a note', async () => {
    const { admin, ids, path } = await vacancyWith(server, ['Ann']);
    const colleague = await joinTeam(server, admin, await server.member({ displayName: 'Raj Rao' }));
    const application = `/applications/${ids[0]}`;
    const note = await colleague.ok('POST', `${application}/team-notes`, { text: 'Strong start' });
    await colleague.ok('PUT', `${application}/rating`, { stars: 4 });
    await admin.ok('PUT', `${application}/rating`, { stars: 1 });
    await admin.ok('PUT', `${application}/rating`, { stars: 5 });
    await colleague.ok('POST', `${application}/view`);

    expect(await admin.get(`${application}/team`)).toMatchObject({
      notes: [{ text: 'Strong start', author: { displayName: 'Raj Rao' } }],
      ratings: [{ stars: 5 }, { stars: 4 }],
      moves: [{ status: 'viewed', actorName: 'Raj Rao' }],
    });
    expect((await admin.get(`${path}/applications`)).items).toMatchObject([{ rating: 4.5, noteCount: 1 }]);
    expect((await admin.send('DELETE', `${application}/team-notes/${note.id}`)).status).toBe(404);
    await colleague.ok('DELETE', `${application}/team-notes/${note.id}`);
    expect((await admin.get(`${application}/team`)).notes).toEqual([]);
  });

  test('nothing that the applicant can read changes with them, even for an applicant on the team', async () => {
    const { admin, members, ids, path, listed } = await vacancyWith(server, ['Ann', 'Bo']);
    const applicant = await joinTeam(server, admin, members[0]);
    const application = `/applications/${ids[0]}`;
    const paths = [
      application,
      `${application}/team`,
      '/applications/mine',
      '/opportunities',
      '/notifications',
      '/hiring/overview',
      `${path}/funnel`,
      `${path}/applications/export.csv`,
      `${path}/applications?sort=rating`,
      `${path}/applications?minRating=1`,
      `${path}/applications/ids?minRating=1`,
    ];
    const readAll = () => Promise.all(paths.map(async (read) => (await applicant.send('GET', read)).body));
    const before = await readAll();
    await admin.ok('POST', `${application}/team-notes`, { text: 'Not ready' });
    await admin.ok('PUT', `${application}/rating`, { stars: 2 });

    expect(await readAll()).toEqual(before);
    expect(await listed('', applicant)).toEqual(['Bo']);
    const own = await applicant.ok('POST', `${path}/decisions`, {
      applicationIds: [ids[0]],
      status: 'hired',
    });
    expect(own.moved).toEqual([]);
  });
});

describe('deciding on many', () => {
  test('an unopened application is viewed, decided and messaged, with one notification', async () => {
    const { members, ids, decide } = await vacancyWith(server, ['Ann $& {job}']);
    await decide(ids, 'rejected', 'Dear {name}, thank you for applying for {job} at {organization}.');

    const { history, repliedAt } = await members[0].get(`/applications/${ids[0]}`);
    expect(history.map(({ status }) => status)).toEqual(['submitted', 'viewed', 'rejected']);
    expect(repliedAt).not.toBeNull();
    expect(await members[0].notifications()).toMatchObject([{ type: 'application.rejected' }]);
    expect((await members[0].get('/threads')).items[0].lastMessage.text).toBe(
      'Dear Ann $& {job}, thank you for applying for Registered Nurse at Larkfield Health.',
    );
  });

  test('those that cannot move or be messaged are reported, and the rest go through', async () => {
    const { admin, members, ids, decide } = await vacancyWith(server, ['Ann', 'Bo', 'Cy', 'Di']);
    const elsewhere = await members[0].apply(await admin.publish());
    await members[0].ok('POST', `/applications/${ids[0]}/withdraw`);
    await decide([ids[1]], 'hired');
    await members[2].ok('PUT', `/blocks/${admin.id}`);

    expect(await decide([...ids, ids[3], elsewhere.id], 'rejected', 'Thank you.')).toMatchObject({
      moved: [ids[2], ids[3]],
      skipped: [
        { id: elsewhere.id, name: null },
        { name: 'Ann', reason: 'Withdrew their application' },
        { name: 'Bo', reason: 'Already hired' },
      ],
      unmessaged: [{ name: 'Cy' }],
    });
    expect((await members[1].get('/threads')).items).toEqual([]);
  });

  test('a mistyped placeholder stops everything before it is sent', async () => {
    const { admin, ids, path, listed } = await vacancyWith(server, ['Ann']);
    const body = { applicationIds: ids, status: 'rejected', message: 'Dear {first name}' };

    expect((await admin.send('POST', `${path}/decisions`, body)).body.fields).toHaveProperty('message');
    expect(await listed('status=submitted')).toEqual(['Ann']);
  });
});

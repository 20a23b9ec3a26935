import { expect, test } from 'vitest';
import { answers, QUESTIONS } from '../../test/hiring';
import { useServer } from '../../test/test-server';

const server = useServer();

test('answers are checked against the questions, each beside its own field, and none rejects anyone', async () => {
  const [admin, member] = await Promise.all([server.employer(), server.member()]);
  const vacancy = await admin.publish({ questions: QUESTIONS });
  const refused = await member.send('POST', '/applications', {
    vacancyId: vacancy.id,
    fieldId: member.fieldId,
    answers: answers(null, 'Kitchen', '2,5'),
  });
  expect(refused.status).toBe(400);
  expect(refused.body.fields).toEqual({
    'answers.0': 'Answer this question.',
    'answers.1': 'Choose one of these.',
    'answers.2': 'Enter a number, such as 3 or 2.5.',
  });
  expect(await member.get(`/vacancies/${vacancy.id}`)).toMatchObject({
    applicantCount: 0,
    questionsLocked: false,
  });

  const application = await member.apply(vacancy, {
    answers: answers(false, 'Children', ' 0 ').toReversed(),
  });
  expect(application).toMatchObject({ status: 'submitted', answers: answers(false, 'Children', 0, null) });
});

test('questions lock at the first application, and stay locked when it is withdrawn', async () => {
  const [admin, member] = await Promise.all([server.employer(), server.member()]);
  const vacancy = await admin.publish({ questions: QUESTIONS });
  const edit = (changes) => admin.send('PATCH', `/vacancies/${vacancy.id}`, changes);
  const { questions } = (await edit({ questions: QUESTIONS.slice(0, 1) })).body;
  const { id } = await member.apply(vacancy, { answers: answers(true) });
  await member.ok('POST', `/applications/${id}/withdraw`);

  expect(await edit({ questions: [] })).toMatchObject({ status: 409, body: { code: 'questions_locked' } });
  expect((await edit({ title: 'Ward Nurse', questions })).body).toMatchObject({
    title: 'Ward Nurse',
    questions,
  });
});

test.each([
  [
    'six questions',
    Array.from({ length: 6 }, (_, n) => ({ text: `Question ${n}`, kind: 'text' })),
    'questions',
  ],
  ['the same question twice', [QUESTIONS[0], QUESTIONS[0]], 'questions'],
  ['a choice of one', [{ text: 'Which?', kind: 'choice', choices: ['This'] }], 'questions.0.choices'],
])('a vacancy cannot ask %s', async (_, questions, field) => {
  const admin = await server.employer();
  const { body } = await admin.send('POST', '/vacancies', { orgId: admin.orgId, title: 'Nurse', questions });
  expect(Object.keys(body.fields)).toEqual([field]);
});

import { OrganizationQueries } from '../src/organizations/organizations.queries';
import type { Member } from './client';
import type { TestServer } from './test-server';

export const QUESTIONS = [
  { text: 'Can you work nights?', kind: 'yesNo' },
  { text: 'Which ward?', kind: 'choice', choices: ['Surgical', 'Children'] },
  { text: 'Years on a ward?', kind: 'number' },
  { text: 'Anything else?', kind: 'text', required: false },
];

export function answers(...values: unknown[]) {
  return values.map((value, place) => ({ question: QUESTIONS[place].text, value }));
}

/** An open vacancy, with one application from each of the people named, in that order. */
export async function vacancyWith(server: TestServer, names: string[], details: object = {}) {
  const [admin, ...members] = await Promise.all([
    server.employer(),
    ...names.map((displayName) => server.member({ displayName })),
  ]);
  const vacancy = await admin.publish(details);
  const ids = [];
  for (const member of members) ids.push((await member.apply(vacancy)).id);
  const path = `/vacancies/${vacancy.id}`;
  return {
    admin,
    members,
    vacancy,
    ids,
    path,
    listed: async (query = '', reader = admin) =>
      (await reader.all(`${path}/applications?${query}`)).map(({ applicant }) => applicant.displayName),
    decide: (applicationIds: string[], status: string, message?: string) =>
      admin.ok('POST', `${path}/decisions`, { applicationIds, status, message }),
  };
}

export async function joinTeam(server: TestServer, admin: Member, member: Member) {
  await server.app.get(OrganizationQueries).addAdmin(admin.orgId, member.id);
  return member;
}

import { describe, expect, it } from 'vitest';
import { useServer } from '../../test/test-server';

const server = useServer();

const skill = (title: string) => ({ kind: 'skill', title });
const role = (title: string, more: object = {}) => ({ kind: 'experience', title, ...more });

async function memberWith(field: string, entries: object[] = [], onboarding: object = {}) {
  const member = await server.member({ fields: [field], ...onboarding });
  for (const entry of entries) await member.ok('POST', `/me/fields/${member.fieldId}/entries`, entry);
  return member;
}

async function matchOf(member: Awaited<ReturnType<typeof memberWith>>, vacancy: { id: string }) {
  return (await member.get(`/vacancies/${vacancy.id}`)).match;
}

describe('a match', () => {
  it('meets skills under other names, and names the entry that shows each', async () => {
    const employer = await server.employer();
    const vacancy = await employer.publish({
      title: 'Backend Developer',
      mustHave: ['PostgreSQL', 'Node.js', 'Data Analysis'],
      niceToHave: ['MySQL', 'Welding'],
    });
    const member = await memberWith(
      'Software Engineering',
      ['postgres', 'NodeJS', 'data analysis '].map(skill),
    );
    const { criteria } = await matchOf(member, vacancy);
    expect(criteria.slice(1)).toEqual([
      { kind: 'must', label: 'PostgreSQL', state: 'met', evidence: 'postgres' },
      { kind: 'must', label: 'Node.js', state: 'met', evidence: 'NodeJS' },
      { kind: 'must', label: 'Data Analysis', state: 'met', evidence: 'data analysis' },
      { kind: 'nice', label: 'MySQL', state: 'related', evidence: 'postgres' },
      { kind: 'nice', label: 'Welding', state: 'missing', evidence: null },
    ]);
  });
});

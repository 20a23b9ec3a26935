import { OrganizationService } from '../src/organizations/organizations.service';
import type { Member } from './client';
import type { TestServer } from './test-server';

let made = 0;

/** A word that no other test of the file uses, so that a search finds only this test's members. */
export const rareWord = () =>
  `zq${(made++).toString(26).replace(/\d/g, (digit) => 'qrstuvwxyz'.charAt(+digit))}x`;

/** An admin who may see who is open to work: the organization is verified and has an open vacancy. */
export async function trustedEmployer(server: TestServer, name?: string, ad: object = {}) {
  const admin = await server.employer(name);
  await server.app.get(OrganizationService).verify(admin.orgId);
  return Object.assign(admin, { vacancy: await admin.publish(ad) });
}

export async function addEntries(member: Member, entries: (string | object)[], fieldId = member.fieldId) {
  const added = [];
  for (const entry of entries) {
    const body =
      typeof entry === 'string' ? { kind: 'skill', title: entry } : { kind: 'experience', ...entry };
    added.push(await member.ok('POST', `/me/fields/${fieldId}/entries`, body));
  }
  return added;
}

/** A member of one field. A text is a skill, and anything else is experience unless it says otherwise. */
export async function candidateIn(server: TestServer, field: string, ...entries: (string | object)[]) {
  const member = await server.member({ fields: [field] });
  await addEntries(member, entries);
  return member;
}

export const searchPath = (admin: Member, query: Record<string, string>, path = '/candidates') =>
  `${path}?${new URLSearchParams({ orgId: admin.orgId, ...query })}`;

export const idsOf = (rows: { userId: string }[]) => rows.map(({ userId }) => userId);

import { describe, expect, it } from 'vitest';
import type { Member } from '../../test/client';
import { useServer } from '../../test/test-server';

const server = useServer();

const search = (member: Member, q: string) => member.get(`/search?q=${encodeURIComponent(q)}`);
const found = async (member: Member, q: string) =>
  (await search(member, q)).items.map(({ kind, title }) => `${kind}: ${title}`);

describe('Search', () => {
  it('finds people, organizations, jobs and groups, and forgives a typo', async () => {
    const member = await server.member({ displayName: 'Søren Brück', headline: 'Glazier in Leeds' });
    const admin = await server.employer('Northern Glaziers');
    await admin.publish({ title: 'Apprentice Glazier' });
    await admin.draft({ title: 'Secret Glazier' });
    await member.ok('POST', '/groups', { name: 'Glass Trades', description: 'For glaziers.' });
    const all = [
      'person: Søren Brück',
      'organization: Northern Glaziers',
      'job: Apprentice Glazier',
      'group: Glass Trades',
    ];
    expect(await found(admin, 'glazier')).toEqual(all);
    expect(await found(admin, 'galzier')).toEqual(all);
    expect((await search(admin, 'galzier')).correctedQuery).toMatch(/^glaziers?$/);
    expect(await found(admin, 'bruck sor')).toEqual(['person: Søren Brück']);
    for (const q of ['', '%', member.credentials.email]) expect(await found(admin, q)).toEqual([]);
    expect((await server.visitor.send('GET', '/search?q=glazier')).status).toBe(401);
  });

  it('follows a change of name, and leaves out blocked members both ways', async () => {
    const ines = await server.member({ displayName: 'Ines Vartan' });
    const omar = await server.member({ displayName: 'Omar Keld' });
    await omar.ok('PATCH', '/me', { displayName: 'Omar Vartan' });
    expect(await found(ines, 'keld')).toEqual([]);
    expect(await found(ines, 'vartan')).toHaveLength(2);
    await ines.ok('PUT', `/blocks/${omar.id}`);
    expect(await found(ines, 'vartan')).toEqual(['person: Ines Vartan']);
    expect(await found(omar, 'vartan')).toEqual(['person: Omar Vartan']);
  });

  it('lists a few of each kind, and all of one kind in pages', async () => {
    const member = await server.member();
    for (let made = 0; made < 7; made++) await member.ok('POST', '/groups', { name: `Roofers ${made}` });
    expect(await search(member, 'roofers')).toMatchObject({ items: { length: 5 }, kindsWithMore: ['group'] });
    expect(await member.all('/search?q=roofers&kind=group&limit=3')).toHaveLength(7);
  });
});

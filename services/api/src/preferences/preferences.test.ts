import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from '../../test/test-server';
import { plainName } from './workplaces';

const server = useServer();

test('a member starts discoverable and not open to work, and a change keeps the rest', async () => {
  const ada = await server.member();
  expect(await ada.get('/me/preferences')).toMatchObject({ openToWork: false, discoverable: true });
  await ada.ok('PATCH', '/me/preferences', { minPay: 62000, places: ['Leeds', 'leeds'], types: ['part'] });
  expect(await ada.ok('PATCH', '/me/preferences', { openToWork: true })).toMatchObject({
    openToWork: true,
    minPay: 62000,
    places: ['Leeds'],
    types: ['part'],
  });
  expect((await ada.ok('PATCH', '/me/preferences', { minPay: null })).minPay).toBeNull();
});

test("an unknown organization and another member's field are refused", async () => {
  const [ada, ben] = [await server.member(), await server.member()];
  for (const changes of [{ hiddenFromOrgIds: [randomUUID()] }, { hiddenFieldIds: [ben.fieldId] }]) {
    const answer = await ada.send('PATCH', '/me/preferences', changes);
    expect([answer.status, Object.keys(answer.body.fields)]).toEqual([400, Object.keys(changes)]);
  }
});

test('a deleted field leaves the hidden ones', async () => {
  const ada = await server.member({ fields: ['Nursing', 'Baking'] });
  await ada.ok('PATCH', '/me/preferences', { hiddenFieldIds: [ada.fieldId] });
  await ada.ok('DELETE', `/me/fields/${ada.fieldId}`);
  expect((await ada.get('/me/preferences')).hiddenFieldIds).toEqual([]);
});

test.each([
  ['Acme', 'ACME Ltd.'],
  ['Acme', 'The A.C.M.E. Co., Ltd'],
  ['Acme L.L.C.', 'acme, inc'],
  ['Nørd & Sons A/S', 'Nord and Sons'],
  ["O'Neil-Hart GmbH & Co. KG", 'ONeil Hart'],
  ['Limited', 'limited'],
])('%s is the same workplace as %s', (one, other) => {
  expect(plainName(one)).toBe(plainName(other));
});

test('a longer name is another workplace', () => {
  expect(plainName('Acme Health')).not.toBe(plainName('Acme'));
});

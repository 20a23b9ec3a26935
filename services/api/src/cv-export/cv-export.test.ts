import { readEntry } from '@rung/shared/cvs';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { beforeAll, expect, test } from 'vitest';
import { form, type Member } from '../../test/client';
import { useServer } from '../../test/test-server';
import { readPdf } from '../cv-import/read-pdf';

const server = useServer();

const NAME = 'Zoë Łukasz Νίκος Пётр Nguyễn';
const ENTRIES = [
  {
    kind: 'experience',
    title: 'Head Chef',
    organization: 'Café "Nørd", Ltd',
    startDate: '2021-03-01',
    description: 'Ran the office.\n• Cut waste (by 20%) \\ <b>twice</b>',
  },
  {
    kind: 'experience',
    title: 'Line Cook',
    organization: 'Oakview',
    startDate: '2018-01',
    endDate: '2021-02',
  },
  { kind: 'skill', title: 'Menus, costing' },
  {
    kind: 'achievement',
    title: 'Chef of the Year',
    organization: 'Food Guild',
    startDate: '2022',
    description: '=1+1',
  },
  {
    kind: 'qualification',
    title: 'Diploma in Cookery',
    organization: 'York College',
    startDate: '2014',
    endDate: '2017',
  },
  {
    kind: 'certificate',
    title: 'Food Safety',
    organization: 'CIEH',
    startDate: '2020-05',
    endDate: '2023-05',
  },
];

let member: Member;
const download = async (format: string) =>
  Buffer.from(await (await member.fetch(`/me/fields/${member.fieldId}/export.${format}`)).arrayBuffer());

beforeAll(async () => {
  member = await server.member({ displayName: NAME, headline: 'Chef' });
  await member.ok('PATCH', '/me', { location: 'Leeds, UK', summary: 'I cook.', phone: '0113 496 0000' });
  for (const entry of ENTRIES) await member.ok('POST', `/me/fields/${member.fieldId}/entries`, entry);
});

test.each(['pdf', 'json'])('the %s export imports back the same', async (format) => {
  const read = await (
    await server.member()
  ).ok('POST', '/me/imports', form(await download(format), `cv.${format}`));
  const { entries } = (await member.get(`/users/${member.id}`)).fields[0];
  expect(read.entries.map((entry) => readEntry.parse(entry))).toEqual(
    entries.map((entry) => readEntry.parse(entry)),
  );
  expect(read.details).toEqual({
    displayName: NAME,
    headline: 'Chef',
    location: 'Leeds, UK',
    summary: 'I cook.',
    phone: '0113 496 0000',
  });
});

test("the PDF's text can be selected, with names, markup and years as they were written", async () => {
  const document = await getDocument({ data: new Uint8Array(await download('pdf')) }).promise;
  const text = (await (await document.getPage(1)).getTextContent()).items.map(({ str }) => str).join('');
  for (const expected of [
    NAME,
    'Ran the office.',
    'Cut waste (by 20%) \\ <b>twice</b>',
    'Mar 2021 – Present',
    '2014 – 2017',
  ]) {
    expect(text).toContain(expected);
  }
});

test('the PDF reads back from its pages alone, as it must once another program has saved it', async () => {
  const stripped = (await download('pdf')).toString('latin1').replace('/EmbeddedFiles', '/NothingAtAll_');
  const { entries } = await readPdf(Buffer.from(stripped, 'latin1'));
  const dated = ({ kind, title, organization, startDate, endDate }) => [
    kind,
    title,
    organization,
    startDate?.slice(0, 7),
    endDate,
  ];
  const comparable = (list) =>
    list
      .filter(({ kind }) => kind !== 'skill')
      .map(dated)
      .sort();
  expect(comparable(entries)).toEqual(comparable(ENTRIES));
});

test('the PDF can be attached to an application, and only its owner can export a field', async () => {
  const admin = await server.employer();
  const cv = await member.ok('POST', `/me/fields/${member.fieldId}/cv`);
  await member.apply(await admin.publish(), { cvUrl: cv.url });
  expect((await admin.fetch(cv.url)).headers.get('content-type')).toBe('application/pdf');
  for (const [method, end] of [
    ['GET', 'export.pdf'],
    ['GET', 'export.json'],
    ['POST', 'cv'],
  ]) {
    expect((await admin.send(method, `/me/fields/${member.fieldId}/${end}`)).status).toBe(404);
  }
});

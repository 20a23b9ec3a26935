import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deflateSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { form } from '../../test/client';
import { docxOf, docxParagraphs, drawColumn, LOCKED_DOCX, pdfOf, zipOf } from '../../test/cv-files';
import { useServer } from '../../test/test-server';
import { Settings } from '../platform/settings';
import { readInWorker } from './read-in-worker';

const server = useServer();

const CV = `Noor Haddad
  # Experience
  Staff Nurse, Larkfield Infirmary\tMar 2021 – Present
  # Skills
  Triage, C, C++`;

// Packed before the server starts, since packing holds up the thread that it runs on.
const SWOLLEN_ZIP = zipOf({ 'Skills.csv': new Uint8Array(61 * 2 ** 20) });

const preview = (member, content, name = 'cv.pdf') => member.send('POST', '/me/imports', form(content, name));
const entriesOf = async (member) =>
  (await member.get(`/users/${member.id}`)).fields.map(({ entries }) => entries.map(({ title }) => title));

test('a preview saves nothing, entries go to the fields chosen, and importing again adds none', async () => {
  const member = await server.member({ fields: ['Nursing', 'Software'] });
  const software = (await member.get('/me')).fields[1].id;
  const { body: read } = await preview(member, docxOf(docxParagraphs(CV)), 'cv.docx');
  expect(await entriesOf(member)).toEqual([[], []]);

  const entries = read.entries.map((entry) => ({
    ...entry,
    fieldId: entry.title.startsWith('C') ? software : member.fieldId,
  }));
  entries[0].title = 'Senior Staff Nurse';
  const save = () => member.ok('POST', '/me/imports/reviewed', { entries, details: read.details });
  expect(await save()).toEqual({ created: 4, skipped: 0 });
  expect(await save()).toEqual({ created: 0, skipped: 4 });
  expect(await entriesOf(member)).toEqual([
    ['Senior Staff Nurse', 'Triage'],
    ['C', 'C++'],
  ]);
  expect((await member.get('/me')).displayName).toBe('Noor Haddad');

  const { body: again } = await preview(member, await pdfOf((pdf) => drawColumn(pdf, CV)));
  expect(again.entries.map(({ foundInFieldId }) => foundInFieldId)).toEqual([
    member.fieldId,
    member.fieldId,
    software,
    software,
  ]);
});

test("nothing is saved when one entry names another member's field", async () => {
  const [member, other] = await Promise.all([server.member(), server.member()]);
  const entries = [member, other].map(({ fieldId }) => ({ kind: 'skill', title: 'Triage', fieldId }));
  expect((await member.send('POST', '/me/imports/reviewed', { entries })).status).toBe(404);
  expect([await entriesOf(member), await entriesOf(other)]).toEqual([[[]], [[]]]);
});

describe("LinkedIn's archive", () => {
  test('with no positions, a certificate without a link and a long headline', async () => {
    const archive = zipOf({
      'Export/Profile.csv': `First Name,Last Name,Address,Birth Date,Headline\nZoë,Marsh,1 Private Road,"Jan 2, 1990",${'word '.repeat(40)}`,
      'Export/Certifications.csv':
        'Name,Url,Authority,Started On,Finished On,License Number\nFirst Aid,,Red Cross,Apr 2022,,',
      'Export/Skills.csv': '',
      'Export/messages.csv': 'CONTENT\nPrivate words',
    });
    const { body } = await preview(await server.member(), archive, 'archive.zip');
    expect(body.entries).toMatchObject([
      { kind: 'certificate', title: 'First Aid', organization: 'Red Cross', startDate: '2022-04' },
    ]);
    expect(body.notes).toEqual([
      'No work history was in the file.',
      'The headline was shortened to 120 characters.',
    ]);
    expect(body.details).toEqual({ displayName: 'Zoë Marsh', headline: expect.stringMatching(/…$/) });
  });

  test('with positions, education and skills', async () => {
    const archive = zipOf({
      'Positions.csv':
        'Company Name,Title,Description,Location,Started On,Finished On\n"Café ""Nørd"", Ltd",Chef,Cooked.,Oslo,Apr 2022,',
      'Education.csv':
        'School Name,Start Date,End Date,Notes,Degree Name,Activities\nYork College,2018,2022-04,,Diploma,',
      'Skills.csv': 'Name\nPastry\n"Menus, costing"',
    });
    const { body } = await preview(await server.member(), archive, 'archive.zip');
    expect(body.entries).toMatchObject([
      {
        title: 'Chef',
        organization: 'Café "Nørd", Ltd',
        startDate: '2022-04',
        endDate: null,
        description: 'Cooked.',
      },
      { title: 'Pastry' },
      { title: 'Menus, costing' },
      { title: 'Diploma', organization: 'York College', startDate: '2018', endDate: '2022-04' },
    ]);
  });
});

test('an older JSON Resume, with parts of the wrong type', async () => {
  const resume = {
    basics: { name: 7, email: 'not an address' },
    work: [
      null,
      { company: 'Oakview', position: 'Carer', startDate: '2019-01-05', endDate: '', highlights: ['Nights'] },
    ],
    skills: [{ name: 'Care', keywords: ['Hoists', 'care'] }],
    education: 'none',
  };
  const { body } = await preview(await server.member(), `\ufeff${JSON.stringify(resume)}`, 'resume.json');
  expect(body.details).toEqual({});
  expect(body.entries).toMatchObject([
    {
      title: 'Carer',
      organization: 'Oakview',
      startDate: '2019-01-05',
      endDate: null,
      description: '• Nights',
    },
    { title: 'Care' },
    { title: 'Hoists' },
  ]);
});

describe('a file that cannot be read', () => {
  const written = (options = {}) => pdfOf((pdf) => drawColumn(pdf, CV), options);
  const swollen = () =>
    Buffer.concat([
      Buffer.from('%PDF-1.4\n1 0 obj<</Filter/FlateDecode>>stream\n'),
      deflateSync(Buffer.alloc(61 * 2 ** 20)),
    ]);

  test.each([
    ['cv_scanned', 'scan.pdf', () => pdfOf((pdf) => pdf.rect(0, 0, 500, 700).fill('grey'))],
    ['cv_locked', 'locked.pdf', () => written({ userPassword: 'secret' })],
    ['cv_locked', 'locked.docx', () => LOCKED_DOCX],
    ['cv_damaged', 'cut.pdf', async () => (await written()).subarray(0, 300)],
    ['cv_damaged', 'broken.docx', () => docxOf('<w:p><w:r></w:p')],
    ['cv_too_long', 'book.pdf', () => pdfOf((pdf) => Array.from({ length: 21 }, () => pdf.addPage()))],
    ['cv_too_long', 'swollen.pdf', swollen],
  ])('is refused as %s (%s), and can still be attached', async (code, name, make) => {
    const [member, content] = await Promise.all([server.member(), make()]);
    expect((await preview(member, content, name)).body.code).toBe(code);
    const { url } = await member.upload(content, name);
    expect((await member.ok('POST', '/me/cvs', { url })).fileName).toBe(name);
  });

  test.each([
    [415, 'notes.txt', () => 'Just some words'],
    [415, 'package.json', () => '{"name":"x"}'],
    [415, 'photos.zip', () => zipOf({ 'a.txt': 'a' })],
    [413, 'swollen.zip', () => SWOLLEN_ZIP],
  ])('is refused with %i (%s)', async (status, name, make) => {
    expect((await preview(await server.member(), make(), name)).status).toBe(status);
  });

  test('is given up on when its time runs out', async () => {
    const path = join(server.app.get(Settings).folder('incoming'), 'slow.pdf');
    await writeFile(path, await written());
    await expect(readInWorker({ path, name: 'slow.pdf', bytes: 1 }, 0)).rejects.toThrow('took too long');
  });
});

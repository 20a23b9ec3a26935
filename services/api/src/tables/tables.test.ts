import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { workbook } from '../../test/workbook';
import { readTable, unzipChosen, writeCsv } from '.';

const rules = {
  columns: {
    title: { label: 'Title', names: ['Job title'], required: true },
    pay: { label: 'Pay', names: ['Salary'] },
    day: { label: 'Date', names: [] },
  },
  maxBytes: 2 ** 20,
  maxRows: 10,
};

const open = (file: string | Uint8Array, choices = {}) => readTable(Buffer.from(file), rules, choices);

async function contents(file: string | Uint8Array, choices = {}) {
  const table = await open(file, choices);
  const [pay, day] = [table.numbers('pay'), table.dates('day')];
  table.refuseIfUnsettled();
  return table.rows.map((row) => [table.text(row, 'title'), pay(row), day(row)]);
}

const CLEAN = 'Title,Pay,Date\nCafé cook,1234.5,2026-04-03\nNurse,2000,2026-04-25\n';

test.each([
  ['clean', CLEAN],
  ['with mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['with exponents', CLEAN.replace('1234.5', '1.2345E+03')],
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['with a row of totals', `${CLEAN}Total,3234.5,\n`],
  ['in a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'in Germany',
    'Stellen;;\r\n\r\nDATE;job_title;Salary\r\n03.04.2026;Café cook;1.234,50 €\r\n;;\r\n25.04.2026;Nurse;2.000\r\n',
  ],
  ['in the US', 'Title,Pay,Date\nCafé cook,"$1,234.50","4/3/26, 4:05 PM"\nNurse,"2,000",4/25/26\n'],
  ['with named months', 'Title,Pay,Date\nCafé cook,1234.5,03-APR-2026\nNurse,2k,"April 25th, 2026"\n'],
  [
    'as a workbook',
    workbook([
      ['Our jobs'],
      [],
      ['Pay', 'Title', 'Date'],
      [1234.5, 'Café cook', 46115],
      [2000, 'Nurse', '2026-04-25'],
    ]),
  ],
])('a table saved %s reads the same', async (_, file) => {
  expect(await contents(file)).toEqual([
    ['Café cook', 1234.5, '2026-04-03'],
    ['Nurse', 2000, '2026-04-25'],
  ]);
});

test.each([
  ['Windows-1252, which could pass for Polish', 'Köchin, Straße', 'latin1', ''],
  ['UTF-8, beside terminal colours', '\x1b[31mCafé\x1b[0m', 'utf8', ''],
  ['UTF-8, after a megabyte without accents', 'Café', 'utf8', ' '.repeat(2 ** 20)],
])('accents are kept in %s', async (_, title, encoding, padding) => {
  const table = await readTable(Buffer.from(`Title;Pay${padding}\n${title};1\n`, encoding), {
    ...rules,
    maxBytes: 2 ** 21,
  });
  expect(table.text(table.rows[0], 'title')).toBe(title);
});

test.each([
  ['Windows-1251', 'cfeee2e0f0'],
  ['Shift JIS', '8347839383578369834a'],
])('a table in %s is refused with its cause, not garbled', async (_, title) => {
  const file = Buffer.concat([Buffer.from('Title;Pay\n'), Buffer.from(title, 'hex'), Buffer.from(';1\n')]);
  await expect(readTable(file, rules)).rejects.toThrow('Save it as CSV UTF-8');
});

test('what the file cannot settle is named, and a choice settles it', async () => {
  const file = 'Title;Pay;Date\n\nCook;1.234;03/04/2026\n';
  await expect(contents(file)).rejects.toThrow('"1.234" under Pay, in row 3, could be 1.234 or 1234.');
  await expect(contents(file, { decimalMark: 'comma' })).rejects.toThrow('3 Apr 2026 or 4 Mar 2026');
  expect(await contents(file, { decimalMark: 'comma', dateOrder: 'month-first' })).toEqual([
    ['Cook', 1234, '2026-03-04'],
  ]);
});

test('a mapping names the columns that are not recognised', async () => {
  const file = 'Stelle,Lohn\nKoch,20\n';
  await expect(contents(file)).rejects.toThrow('No column was recognised as "title"');
  await expect(contents(file, { map: ['title=Beruf'] })).rejects.toThrow('no column "Beruf"');
  expect(await contents(file, { map: ['title=stelle', 'pay=Lohn'] })).toEqual([['Koch', 20, null]]);
});

test('an unreadable cell is named', async () => {
  await expect(contents('Title,Date\nCook,31/31/2026\n')).rejects.toThrow(
    'Date: "31/31/2026" is not a date.',
  );
});

test('files past a limit, and files that are no table, are refused', async () => {
  await expect(open(`Title,Pay\n${'Cook,1\n'.repeat(11)}`)).rejects.toThrow('more than 10 rows');
  await expect(open('x'.repeat(2 ** 20 + 1))).rejects.toThrow('larger than 1 MB');
  await expect(open('%PDF-1.4\n')).rejects.toThrow('not a table');
  await expect(open('Title,Pay\n"Cook,1\nNurse,2\n')).rejects.toThrow('Row 2 opens a quotation mark');
});

test('only the chosen files of an archive are unpacked, up to a size', () => {
  const archive = zipSync({ small: new Uint8Array(10), large: new Uint8Array(2 ** 21) });
  expect(Object.keys(unzipChosen(archive, (path) => path === 'small', 2 ** 20))).toEqual(['small']);
  expect(() => unzipChosen(archive, () => true, 2 ** 20)).toThrow('more than 1 MB');
});

test('an export holds no formula and reads back unchanged', async () => {
  const titles = ['Café "Nørd", Ltd', '+2 days remote', '=1+1', "'=1+1", '=one\ntwo', 'a;b;c', "'tis", 'N/A'];
  const csv = writeCsv(
    ['Title', 'Pay'],
    titles.map((title) => [title, 1]),
  );
  expect(csv).not.toMatch(/^"?[=+]/m);
  expect((await contents(csv)).map(([title]) => title)).toEqual(titles);
});

import { expect, test } from 'vitest';
import { zipOf } from '../../test/cv-files';
import { fitProfile } from './fit-profile';
import { readJsonResume } from './read-json-resume';
import { readLinkedIn } from './read-linkedin';

const resume = (startDate, endDate?) =>
  JSON.stringify({ work: [{ position: 'Café cook', startDate, endDate }] }, null, 1);
const read = (file) => fitProfile(readJsonResume(Buffer.from(file)));
const CLEAN = resume('2021-04-03', '2022-04-25');

test.each([
  ['in UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['in Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['in a code fence', `\`\`\`json\n${CLEAN}\n\`\`\``],
  ['with terminal colours', CLEAN.replace('cook', '\\u001b[32mcook\\u001b[0m')],
  ['with the day first', resume('03.04.2021', '25.04.2022')],
])('a JSON Resume saved %s reads the same', (_, file) => {
  expect(read(file)).toMatchObject({
    entries: [{ title: 'Café cook', startDate: '2021-04-03', endDate: '2022-04-25' }],
    notes: [],
  });
});

test('a date in doubt is noted, and a mistake in JSON is placed', () => {
  expect(read(resume('03/04/2021', 'Present')).notes).toEqual([
    '"03/04/2021" was read as 4 Mar 2021. Check the day and month.',
  ]);
  expect(() => read('{\n"work": [],\n}')).toThrow('a mistake at line 3');
});

test("a file of LinkedIn's archive may have a title, and one that cannot be read is noted", async () => {
  const found = await readLinkedIn(
    zipOf({ 'Skills.csv': 'My skills\n\nName\nPastry', 'Honors.csv': 'Title\n"Best cook' }),
  );
  expect(found).toMatchObject({
    entries: [{ title: 'Pastry' }],
    notes: ['honors.csv was left out. Row 2 opens a quotation mark and never closes it.'],
  });
});

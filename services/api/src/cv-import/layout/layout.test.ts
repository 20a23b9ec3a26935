import { describe, expect, test } from 'vitest';
import { docxOf, docxParagraphs, docxTable, drawColumn, pdfOf } from '../../../test/cv-files';
import { fitProfile } from '../fit-profile';
import { readDocx } from '../read-docx';
import { readPdf } from '../read-pdf';
import { findDates } from './dates';

const TOP = 'Noor Haddad\nnoor@example.com | +44 7700 900123 | Leeds, United Kingdom\n';

function rows(profile) {
  return fitProfile(profile).entries.map(({ title, organization, startDate, endDate }) =>
    [title, organization, startDate, endDate].map((part) => part ?? '').join(' / '),
  );
}

const READERS = {
  PDF: async (text) => readPdf(await pdfOf((pdf) => drawColumn(pdf, text.replace(/\n *\* /g, '\n• ')))),
  DOCX: (text) => readDocx(docxOf(docxParagraphs(text))),
};

const TWO_JOBS = [
  'Staff Nurse / Larkfield Infirmary / 2021-03 / ',
  'Healthcare Assistant / Oakview / 2018-09 / 2021-02',
];

const JOB_LAYOUTS = {
  'title and dates over employer and place': `Staff Nurse\tMar 2021 – Present
    Larkfield Infirmary\tLeeds, UK
    * Ran a ward of 28 beds from 2022 to 2023.
    Healthcare Assistant\tSept. 2018 – Feb. 2021
    Oakview\tYork, UK`,
  'employer and town over title and dates': `Larkfield Infirmary\tLeeds
    Staff Nurse\t03/2021 - current
    * Ran a ward of 28 beds.
    Oakview\tYork
    Healthcare Assistant\t09/2018 - 02/2021`,
  'title and town over employer and dates': `Staff Nurse\tLeeds
    Larkfield Infirmary\t03/2021 - now
    Healthcare Assistant\tYork
    Oakview\t09/2018 - 02/2021`,
  'dates first, on their own line': `March 2021 to date
    Staff Nurse
    Larkfield Infirmary
    Looked after patients on a busy surgical ward.
    September 2018 to February 2021
    Healthcare Assistant
    Oakview`,
  'one line with "at"': `2021-03 – Present\tStaff Nurse at Larkfield Infirmary
    2018-09 – 2021-02\tHealthcare Assistant at Oakview, York`,
  'one line with commas': `Staff Nurse, Larkfield Infirmary, Leeds (since March 2021)
    Oakview, Healthcare Assistant (Sep '18 – Feb '21)`,
  'employer, title, dates and place on four lines': `Larkfield Infirmary
    Staff Nurse
    March 2021 - Present (5 years 10 months)
    Leeds, England, United Kingdom
    Oakview
    Healthcare Assistant
    September 2018 - February 2021 (2 years 6 months)
    York, England, United Kingdom`,
  bars: `Staff Nurse | Larkfield Infirmary | Leeds | Mar 2021 – Present
    * Ran a ward.
    Healthcare Assistant | Oakview | Part-time | Sep 2018 – Feb 2021`,
};

describe.each(Object.entries(READERS))('%s', (_, read) => {
  test.each(Object.entries(JOB_LAYOUTS))('jobs set as %s', async (_, jobs) => {
    expect(rows(await read(`${TOP}# Employment History\n${jobs}`))).toEqual(TWO_JOBS);
  });

  test('several roles under one employer that has dates of its own', async () => {
    const cv = `${TOP}# Experience
      Oakview Group\t2015 – Present
      Site Manager\t2019 – Present
      * Ran the site.
      Carpenter\t2015 – 2019`;
    expect(rows(await read(cv))).toEqual([
      'Site Manager / Oakview Group / 2019 / ',
      'Carpenter / Oakview Group / 2015 / 2019',
    ]);
  });

  test('qualifications in either order, certificates and skills', async () => {
    const cv = `${TOP}# Education
      University of Leeds\tLeeds, UK
      Bachelor of Science in Nursing, Minor in Music\t2014 – 2017
      GPA: 3.8
      York College\tYork, UK
      A Levels\t2012 – 14
      # Licences & Certifications
      * Advanced Life Support, Resuscitation Council, May 2022
      # Key Skills
      Clinical: Triage, Wound care (acute, chronic); C++`;
    const found = await read(cv);
    expect(rows(found)).toEqual([
      'Bachelor of Science in Nursing / University of Leeds / 2014 / 2017',
      'A Levels / York College / 2012 / 2014',
      'Advanced Life Support / Resuscitation Council / 2022-05 / ',
      'Triage /  /  / ',
      'Wound care (acute, chronic) /  /  / ',
      'C++ /  /  / ',
    ]);
    expect(found.details).toMatchObject({
      displayName: 'Noor Haddad',
      phone: '+44 7700 900123',
      location: 'Leeds, United Kingdom',
    });
  });
});

const SIDEBAR =
  '# Skills\nTriage\nWound care\nCannulation\n# Education\nBSc Nursing\nUniversity of Leeds\n2017';
const MAIN = `# Experience\n${JOB_LAYOUTS['title and dates over employer and place']}`;
const BOTH = [
  ...TWO_JOBS,
  'Triage /  /  / ',
  'Wound care /  /  / ',
  'Cannulation /  /  / ',
  'BSc Nursing / University of Leeds /  / 2017',
];

test.each([
  ['left', 40, 220],
  ['right', 430, 40],
])('a PDF with a sidebar on the %s', async (_, sidebarX, mainX) => {
  const pdf = await pdfOf((page) => {
    drawColumn(page, TOP);
    drawColumn(page, SIDEBAR, { x: sidebarX, y: 100, width: 140 });
    drawColumn(page, MAIN.replace('* ', '• '), { x: mainX, y: 100, width: 350 });
  });
  expect(rows(await readPdf(pdf))).toEqual(BOTH);
});

test('a DOCX laid out in tables', async () => {
  expect(rows(await readDocx(docxOf(docxParagraphs(TOP) + docxTable([[MAIN, SIDEBAR]]))))).toEqual(BOTH);
  const datesBeside = docxTable([
    ['Mar 2021 – Present', 'Staff Nurse\nLarkfield Infirmary\n* Ran a ward.'],
    ['Sep 2018 – Feb 2021', 'Healthcare Assistant\nOakview'],
  ]);
  expect(rows(await readDocx(docxOf(docxParagraphs(`${TOP}# Experience`) + datesBeside)))).toEqual(TWO_JOBS);
});

test.each([
  ['2014-2017', '2014', '2017'],
  ['Jun – Aug 2019', '2019-06', '2019-08'],
  ['Summer 2019', '2019', undefined],
  ['25/03/2021 – 03/04/2022', '2021-03', '2022'],
  ['Expected Graduation: May 2027', '2027-05', undefined],
])('%s keeps the precision that it was written with', (text, start, end) => {
  const found = findDates(text);
  expect([found?.start, found?.end]).toEqual([start, end]);
});

test("a list whose bullets are drawn, not written, does not lend its last line to the next job's heading", async () => {
  const lines = `Noor Haddad|Nurse moving into healthcare data analysis|EXPERIENCE
    |Healthcare Assistant|Oakview|Sep 2018 – Feb 2021|>Mentored 14 new starters
    |Staff Nurse|Larkfield|Mar 2021 – Present`.split(/\s*\|/);
  const file = await pdfOf((pdf) => {
    for (const line of lines) pdf.text(line.replace('>', ''), line.startsWith('>') ? 80 : 50).moveDown(1);
  });
  const found = await readPdf(file);
  expect(rows(found)).toEqual([
    'Healthcare Assistant / Oakview / 2018-09 / 2021-02',
    'Staff Nurse / Larkfield / 2021-03 / ',
  ]);
  expect(found.details.headline).toBe('Nurse moving into healthcare data analysis');
});

import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import type { EntryKind } from '@rung/shared/profiles';
import { Refusal, wrongFile } from '../platform/http/refusals';
import { type ColumnRule, readTable, unzipChosen } from '../tables';
import { writtenDate } from '../tables/written-dates';
import type { FoundEntry, FoundProfile } from './found-profile';

const MAX_ROWS = 5000;

const PROFILE_COLUMNS = {
  firstName: 'First Name',
  lastName: 'Last Name',
  headline: 'Headline',
  summary: 'Summary',
  location: 'Geo Location',
};

const ENTRY_FILES: Record<string, [EntryKind, Partial<Record<Exclude<keyof FoundEntry, 'kind'>, string>>]> = {
  'positions.csv': [
    'experience',
    {
      title: 'Title',
      organization: 'Company Name',
      startDate: 'Started On',
      endDate: 'Finished On',
      description: 'Description',
    },
  ],
  'skills.csv': ['skill', { title: 'Name' }],
  'honors.csv': ['achievement', { title: 'Title', description: 'Description', startDate: 'Issued On' }],
  'education.csv': [
    'qualification',
    {
      title: 'Degree Name',
      organization: 'School Name',
      startDate: 'Start Date',
      endDate: 'End Date',
      description: 'Notes',
    },
  ],
  'certifications.csv': [
    'certificate',
    { title: 'Name', organization: 'Authority', startDate: 'Started On', endDate: 'Finished On' },
  ],
};

type Row = Partial<Record<string, string | null>>;

function fileName(path: string): string {
  return (path.split(/[/\\]/).at(-1) ?? '').toLowerCase();
}

async function rowsOf(bytes: Uint8Array | undefined, headers: Record<string, string>): Promise<Row[]> {
  if (!bytes) return [];
  const columns = Object.fromEntries(
    Object.entries(headers).map(([field, label]): [string, ColumnRule] => [field, { label, names: [label] }]),
  );
  try {
    const table = await readTable(bytes, {
      columns,
      maxBytes: CV_IMPORT_LIMITS.unpackedBytes,
      maxRows: MAX_ROWS,
    });
    return table.rows.map((row) =>
      Object.fromEntries(Object.keys(headers).map((field) => [field, table.value(row, field)])),
    );
  } catch (error) {
    // An empty file says the same as a missing one.
    if (error instanceof Refusal && error.status === 400) return [];
    throw error;
  }
}

/** Only the profile's files are unpacked. The archive's messages, addresses and birth date are never read. */
export async function readLinkedIn(archive: Uint8Array): Promise<FoundProfile> {
  const wanted = ['profile.csv', ...Object.keys(ENTRY_FILES)];
  const unpacked = unzipChosen(
    archive,
    (path) => wanted.includes(fileName(path)),
    CV_IMPORT_LIMITS.unpackedBytes,
  );
  const files = new Map(Object.entries(unpacked).map(([path, bytes]) => [fileName(path), bytes]));
  if (files.size === 0) {
    throw wrongFile(
      "This archive has none of LinkedIn's profile files, such as Profile.csv or Positions.csv.",
    );
  }

  const entries: FoundEntry[] = [];
  const notes: string[] = [];
  const dateOf = (written: string | null | undefined): string | undefined => {
    const date = writtenDate(written ?? '', 'month-first');
    if (written && !date)
      notes.push(`"${written.slice(0, 40)}" could not be read as a date, and was left out.`);
    return date;
  };
  for (const [name, [kind, headers]] of Object.entries(ENTRY_FILES)) {
    for (const row of await rowsOf(files.get(name), headers)) {
      entries.push({ ...row, kind, startDate: dateOf(row.startDate), endDate: dateOf(row.endDate) });
    }
  }
  const [{ firstName, lastName, ...details } = {}] = await rowsOf(files.get('profile.csv'), PROFILE_COLUMNS);
  return {
    details: { ...details, displayName: [firstName, lastName].filter(Boolean).join(' ') },
    entries,
    notes,
  };
}

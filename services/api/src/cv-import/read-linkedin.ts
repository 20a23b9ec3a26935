import { CV_IMPORT_LIMITS } from '@rung/shared/cvs';
import type { EntryKind } from '@rung/shared/profiles';
import { Refusal, wrongFile } from '../platform/http/refusals';
import { type ColumnRule, readTable, unzipChosen } from '../tables';
import type { FoundEntry, FoundProfile } from './found-profile';
import { settleDates } from './settle-dates';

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
  // An empty file says the same as a missing one.
  if (!bytes?.length) return [];
  const columns = Object.fromEntries(
    Object.entries(headers).map(([field, label]): [string, ColumnRule] => [field, { label, names: [label] }]),
  );
  const table = await readTable(bytes, {
    columns,
    maxBytes: CV_IMPORT_LIMITS.unpackedBytes,
    maxRows: MAX_ROWS,
  });
  return table.rows.map((row) =>
    Object.fromEntries(Object.keys(headers).map((field) => [field, table.value(row, field)])),
  );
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
  const rowsIn = (name: string, headers: Record<string, string>): Promise<Row[]> =>
    rowsOf(files.get(name), headers).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.status === 400)) throw error;
      notes.push(`${name} was left out. ${error.message}`);
      return [];
    });
  for (const [name, [kind, headers]] of Object.entries(ENTRY_FILES)) {
    for (const row of await rowsIn(name, headers)) entries.push({ ...row, kind });
  }
  const [{ firstName, lastName, ...details } = {}] = await rowsIn('profile.csv', PROFILE_COLUMNS);
  return settleDates({
    details: { ...details, displayName: [firstName, lastName].filter(Boolean).join(' ') },
    entries,
    notes,
  });
}

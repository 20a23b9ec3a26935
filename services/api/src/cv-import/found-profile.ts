import type { ReadDetails, ReadEntry, UnreadableCvCode } from '@rung/shared/cvs';
import { Refusal } from '../platform/http/refusals';

export type FoundEntry = Pick<ReadEntry, 'kind'> &
  Partial<{ [Key in keyof ReadEntry]: ReadEntry[Key] | null }>;

/** What a reader found, before it is fitted to the profile's limits. */
export interface FoundProfile {
  details: Partial<Record<keyof ReadDetails, string | null>>;
  entries: FoundEntry[];
  notes?: string[];
}

export interface ReadProfile {
  details: ReadDetails;
  entries: ReadEntry[];
  notes: string[];
}

export function unreadable(code: UnreadableCvCode, message: string): Refusal {
  return new Refusal(code === 'cv_too_long' ? 413 : 415, { code, message });
}

export function lockedFile(): Refusal {
  return unreadable(
    'cv_locked',
    'This file is locked with a password. Save a copy without one to import it.',
  );
}

export function damagedFile(): Refusal {
  return unreadable('cv_damaged', 'This file is damaged and could not be read. Save or export it again.');
}

export function scannedFile(): Refusal {
  return unreadable(
    'cv_scanned',
    'This file is a scan or a picture, with no text to read. Import the document that it was made from.',
  );
}

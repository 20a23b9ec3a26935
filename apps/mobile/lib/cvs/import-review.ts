import {
  CV_IMPORT_LIMITS,
  cvImportRoutes,
  UNREADABLE_CV_CODES,
  type ProfilePreview,
  type ReadDetails,
  type ReviewedImport,
} from '@rung/shared/cvs';
import type { OwnMember } from '@rung/shared/profiles';
import { useState } from 'react';
import { call, failureMessage, Refusal } from '../api';
import { useDraft } from '../drafts';
import { FILE_KINDS, pickDocument, type PickedFile } from '../files';

const IMPORTABLE = [...FILE_KINDS.cv, ...FILE_KINDS.json, ...FILE_KINDS.archive];

export type DetailName = keyof ReadDetails;

export type ReviewedEntry = ProfilePreview['entries'][number] &
  Pick<ReviewedImport['entries'][number], 'orgId' | 'fileUrl'> & {
    key: number;
    chosen: boolean;
    /** Set once the member has chosen where it goes. */
    fieldIds?: string[];
  };

/** What was read from a file, with the member's choices so far. It is kept on the device until it is saved. */
export interface ImportReview {
  file: PickedFile;
  keepFile: boolean;
  notes: string[];
  details: ReadDetails;
  /** Only those that the member has ticked or unticked. */
  chosenDetails: Partial<Record<DetailName, boolean>>;
  /** Where every entry goes. Unset, each goes to the fields that it seems to belong in. */
  fieldId?: string;
  entries: ReviewedEntry[];
}

export function useImportReview(): ReturnType<typeof useDraft<ImportReview | null>> {
  return useDraft<ImportReview | null>('profile-import', null);
}

export function canBeCv(file: PickedFile): boolean {
  return /\.(pdf|docx)$/i.test(file.name);
}

function reviewOf(file: PickedFile, { entries, ...preview }: ProfilePreview): ImportReview {
  const reviewed = entries.map((entry, key) => ({ ...entry, key, chosen: entry.foundInFieldId === null }));
  const seenBefore = reviewed.length > 0 && reviewed.every(({ chosen }) => !chosen);
  return { ...preview, file, keepFile: canBeCv(file) && !seenBefore, chosenDetails: {}, entries: reviewed };
}

/** The details that differ from the member's own. One that would replace something is not ticked for them. */
export function offeredDetails(
  review: ImportReview,
  member: OwnMember,
): { name: DetailName; value: string; chosen: boolean }[] {
  return (Object.entries(review.details) as [DetailName, string][])
    .filter(([name, value]) => value !== member[name])
    .map(([name, value]) => ({ name, value, chosen: review.chosenDetails[name] ?? !member[name] }));
}

export function chosenDetails(review: ImportReview, member: OwnMember): ReviewedImport['details'] {
  const details = offeredDetails(review, member).filter(({ chosen }) => chosen);
  return Object.fromEntries(details.map(({ name, value }) => [name, value]));
}

export interface CvReader {
  pick: () => Promise<void>;
  reading: boolean;
  /** `keepable` is a file that could not be read but can still be attached as a CV. */
  failure?: { message: string; keepable?: PickedFile };
}

export function useCvReader(onRead: (review: ImportReview) => void): CvReader {
  const [state, setState] = useState<Omit<CvReader, 'pick'>>({ reading: false });
  async function pick(): Promise<void> {
    const file = await pickDocument(IMPORTABLE, CV_IMPORT_LIMITS.archiveBytes);
    if (!file) return;
    setState({ reading: true });
    try {
      onRead(reviewOf(file, await call(cvImportRoutes.preview, { file })));
      setState({ reading: false });
    } catch (error) {
      const unreadable = error instanceof Refusal && UNREADABLE_CV_CODES.some((code) => code === error.code);
      const keepable = unreadable && canBeCv(file) ? file : undefined;
      setState({ reading: false, failure: { message: failureMessage(error), keepable } });
    }
  }
  return { ...state, pick };
}

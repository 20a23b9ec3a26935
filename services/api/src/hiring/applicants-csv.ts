import { APPLICATION_STATUS_LABELS, formatAnswer } from '@rung/shared/applications';
import { maskName, withoutName } from '@rung/shared/hiring';
import type { Question } from '@rung/shared/vacancies';
import { writeCsv } from '../tables';
import type { ExportedApplicant } from './applicants.queries';

type Cell = (row: ExportedApplicant) => string | number | Date | null;

const COLUMNS: [string, Cell][] = [
  ['Name', ({ applicant }) => applicant.displayName],
  ['Headline', ({ applicant }) => applicant.headline],
  ['Field', ({ fieldName }) => fieldName],
  ['Location', ({ snapshot }) => snapshot.location],
  ['Email', ({ snapshot }) => snapshot.contactEmail],
  ['Phone', ({ snapshot }) => snapshot.phone],
  ['Status', ({ status }) => APPLICATION_STATUS_LABELS[status]],
  ['Applied', ({ createdAt }) => createdAt],
  ['Reply due', ({ replyDueAt }) => replyDueAt],
  ['Replied', ({ repliedAt }) => repliedAt],
  ['Team rating', ({ rating }) => rating && Number(rating.toFixed(1))],
  ['CV', ({ cvName }) => cvName],
  ['Cover note', ({ coverNote }) => coverNote],
];

function answerColumn({ text }: Question, place: number): [string, Cell] {
  const cell: Cell = ({ answers }) => {
    const value = answers[place]?.value ?? null;
    return typeof value === 'boolean' ? formatAnswer(value) : value;
  };
  return [text, cell];
}

/** A row without what would tell who the applicant is. */
export function anonymous(row: ExportedApplicant): ExportedApplicant {
  const { applicant, snapshot, coverNote, cvName, answers } = row;
  const mask = (text: string): string => maskName(text, applicant.displayName);
  return {
    ...row,
    applicant: { ...withoutName(applicant), headline: mask(applicant.headline) },
    snapshot: { ...snapshot, contactEmail: null, phone: null },
    coverNote: coverNote && mask(coverNote),
    cvName: cvName && 'Attached',
    answers: answers.map(({ question, value }) => ({
      question,
      value: typeof value === 'string' ? mask(value) : value,
    })),
  };
}

export function applicantsCsv(questions: Question[], applicants: ExportedApplicant[]): string {
  const columns = [...COLUMNS, ...questions.map(answerColumn)];
  return writeCsv(
    columns.map(([heading]) => heading),
    applicants.map((row) => columns.map(([, cell]) => cell(row))),
  );
}

import { cleanText, messagesByField, webLink } from '@rung/shared/core';
import {
  type ImportStage,
  OFFER_STATUSES,
  offerInput,
  type OpportunityStatus,
  outsideJobInput,
  type OutsideJobInput,
} from '@rung/shared/opportunities';
import { currencyCode, currencyIn, parseTypedPay, payPeriodIn } from '@rung/shared/vacancies';
import { isFutureDay } from '../opportunities/opportunities.service';
import { type Reading, type TableRow, Unreadable } from '../tables';
import type { TrackerTable } from './open-tracker-file';
import { CONTACTS, INTERVIEWS, readTime, TASKS } from './record-cells';
import type { JobIdentity } from './same-job';
import { followsInterview } from './stage-names';
import { TRACKER_COLUMNS, type TrackerField } from './tracker-columns';
import type { JobRecords } from './tracker-files.queries';

export type FileJob = Omit<OutsideJobInput, keyof JobIdentity | 'appliedAt'> &
  JobIdentity & {
    savedOn: string | null;
    importedReply: boolean;
    importedInterview: boolean;
    importedOffer: boolean;
    records: JobRecords;
  };

/** `unread` holds the cells that went to the job's notes, because they are not what their column says. */
type RowOutcome = { job: FileJob; unread: string[] } | { cause: string };

type Pay = Pick<OutsideJobInput, 'salaryMin' | 'salaryMax' | 'currency' | 'salaryPeriod'>;

/** A field's value, or null with the cell set aside for the notes. */
type Salvager = <Value>(
  field: TrackerField,
  read: (cell: string) => Value | null | undefined,
) => Value | null;

const YES = /^(yes|y|true|x|1|[✓✔✅★⭐]\ufe0f?)$/iu;
const NO = /^(no|n|false|0|not yet)$/i;

function statusOf(stage: ImportStage | null, applied: boolean): OpportunityStatus {
  if (stage === null || stage === 'archived') return applied ? 'submitted' : 'saved';
  return stage === 'interviewed' || stage === 'offered' ? 'shortlisted' : stage;
}

/** Turns a table's rows into jobs. */
export class RowReader {
  private readonly appliedOn: Reading<string>;
  private readonly savedOn: Reading<string>;
  private readonly salaryMin: Reading<number>;
  private readonly salaryMax: Reading<number>;
  private readonly offerAmount: Reading<number>;
  private readonly offerStartDate: Reading<string>;
  /** In our own export an empty cell is the only blank, so that a note of "N/A" comes back. */
  readonly isOwnExport: boolean;

  constructor(
    private readonly source: TrackerTable,
    private readonly stageOf: (name: string) => ImportStage | null,
  ) {
    const { table } = source;
    this.appliedOn = table.pastDates('appliedAt', 'savedAt');
    this.savedOn = table.pastDates('savedAt', 'appliedAt');
    this.salaryMin = table.numbers('salaryMin', 'salaryMax');
    this.salaryMax = table.numbers('salaryMax', 'salaryMin');
    this.offerAmount = table.numbers('offerAmount', 'salaryMin', 'salaryMax');
    this.offerStartDate = table.dates('offerStartDate', 'appliedAt', 'savedAt');
    this.isOwnExport = table.has('heardBack') && table.has('offered') && table.has('salaryPeriod');
  }

  read(row: TableRow): RowOutcome {
    const text = (field: TrackerField): string | null => this.text(row, field);
    const isSet = (field: TrackerField): boolean => !NO.test(text(field) ?? 'no');
    const unread: string[] = [];
    const salvaged: Salvager = (field, read) => {
      const cell = text(field);
      const value = cell === null ? null : (orNull(() => read(cell)) ?? null);
      if (cell !== null && value === null) unread.push(`${TRACKER_COLUMNS[field].label}: ${cell}`);
      return value;
    };

    const stageName = text('status');
    const stage = stageName === null ? null : this.stageOf(stageName);
    if (stageName !== null && !stage)
      return { cause: `The stage "${stageName.slice(0, 60)}" is not one that we know. Say what it means.` };

    const tick = text('appliedAt') ?? 'no';
    const appliedOn =
      YES.test(tick) || NO.test(tick) ? null : salvaged('appliedAt', () => pastDay(this.appliedOn(row)));
    const savedOn = salvaged('savedAt', () => pastDay(this.savedOn(row)));
    const status = statusOf(stage, isSet('appliedAt'));
    const url = salvaged('url', (cell) =>
      this.isOwnExport && /^https?:/.test(cell) && URL.canParse(cell) ? cell : webLink.safeParse(cell).data,
    );
    const typed = salvaged('pay', parseTypedPay);
    const pay: Pay = {
      salaryMin: salvaged('salaryMin', () => this.salaryMin(row)) ?? typed?.salaryMin,
      salaryMax: salvaged('salaryMax', () => this.salaryMax(row)) ?? typed?.salaryMax,
      currency:
        salvaged('currency', (cell) => currencyCode.safeParse(cell).data ?? currencyIn(cell)) ??
        typed?.currency,
      salaryPeriod: salvaged('salaryPeriod', payPeriodIn) ?? typed?.salaryPeriod ?? 'year',
    };
    // Other trackers write 0 where no pay was stated.
    if (!this.isOwnExport)
      Object.assign(pay, { salaryMin: pay.salaryMin || null, salaryMax: pay.salaryMax || null });

    const records = {
      tasks: salvaged('tasks', (cell) => TASKS.read(cell)) ?? [],
      contacts: salvaged('contacts', (cell) => CONTACTS.read(cell)) ?? [],
      interviews: salvaged('interviews', (cell) => INTERVIEWS.read(cell)) ?? [],
      offer: this.offer(row, salvaged),
    };

    const parsed = outsideJobInput.safeParse({
      ...pay,
      title: text('title'),
      organization: text('organization'),
      status,
      location: text('location'),
      source: text('source') ?? (this.source.isLinkedIn ? 'LinkedIn' : null),
      fieldName: text('fieldName'),
      description: text('description'),
      notes: [...this.notes(row), ...unread].join('\n'),
      tags: text('tags')
        ?.split(/[,;]/)
        .filter((tag) => tag.trim()),
      starred: isSet('starred'),
      archived: isSet('archived') || stage === 'archived',
    });
    if (!parsed.success) return { cause: causeOf(messagesByField(parsed.error), text) };
    const { location = null, notes = null, ...checked } = parsed.data;
    const job = {
      ...checked,
      location,
      notes,
      url,
      appliedOn: status === 'saved' ? null : appliedOn,
      savedOn: savedOn ?? appliedOn,
      importedReply: isSet('heardBack'),
      importedInterview: stage === 'interviewed' || followsInterview(stageName ?? '') || isSet('interviewed'),
      importedOffer: stage === 'offered' || isSet('offered'),
      records,
    };
    return { job, unread };
  }

  /** Without its pay and a currency there is no offer, and its other cells go to the notes. */
  private offer(row: TableRow, salvaged: Salvager): JobRecords['offer'] {
    const currency = this.text(row, 'offerCurrency') ?? this.text(row, 'currency');
    const pay = salvaged(
      'offerAmount',
      () => offerInput.safeParse({ amount: this.offerAmount(row), currency }).data,
    );
    const term: Salvager = (field, read) => salvaged(field, (cell) => pay && read(cell));
    const { startDate, deadline, note } = offerInput.shape;
    const terms = {
      period: term('offerPeriod', payPeriodIn) ?? 'year',
      status:
        term('offerStatus', (cell) => OFFER_STATUSES.find((status) => status === cell.toLowerCase())) ??
        'open',
      startDate: term('offerStartDate', () => startDate.safeParse(this.offerStartDate(row)).data),
      deadline: term('offerDeadline', (cell) => deadline.safeParse(readTime(cell)).data),
      note: term('offerNote', (cell) => note.safeParse(cell).data),
    };
    return pay && { ...pay, ...terms };
  }

  private text(row: TableRow, field: TrackerField): string | null {
    const { table } = this.source;
    return cleanText((this.isOwnExport ? table.text(row, field) : table.value(row, field)) ?? '') || null;
  }

  /** Several columns may feed the notes; all but the one named so keep their header. */
  private notes(row: TableRow): string[] {
    if (this.isOwnExport) return [this.text(row, 'notes') ?? ''];
    return this.source.table
      .values(row, 'notes')
      .map(({ column, text }) => (/^(notes?|comments?)$/i.test(column) ? text : `${column}: ${text}`));
  }
}

function orNull<Value>(read: () => Value): Value | null {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable) return null;
    throw error;
  }
}

/** A whole date that has come. */
function pastDay(date: string | null): string | null {
  return date?.length === 10 && !isFutureDay(new Date(date)) ? date : null;
}

function causeOf(messages: Record<string, string>, text: (field: TrackerField) => string | null): string {
  return Object.entries(messages)
    .map(([path, message]) => {
      const field = path.split('.')[0] as TrackerField;
      const { label } = TRACKER_COLUMNS[field];
      return 'required' in TRACKER_COLUMNS[field] && text(field) === null
        ? `It has no ${label.toLowerCase()}.`
        : `${label}: ${message}`;
    })
    .join(' ');
}

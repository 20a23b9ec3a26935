import { formatCalendarDate } from '@rung/shared/core';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  type TableChoices,
  type TableLayout,
  type TableQuestion,
} from '@rung/shared/tables';
import { invalid } from '../platform/http/refusals';
import type { ColumnRules, Places } from './find-columns';
import type { Cell } from './read-sheets';
import { writtenDate, writtenPastDate } from './written-dates';
import { writtenNumber } from './written-numbers';

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: Cell[];
}

/** A cell that does not hold what its column should. The message names the column and the value. */
export class Unreadable extends Error {}

/** Gives a row's value, or null for an empty cell. Throws `Unreadable`. */
export type Reading<Value> = (row: TableRow) => Value | null;

/** Two ways of writing a value, which a whole table follows one of. */
interface Convention<Way extends string, Value> {
  choice: TableQuestion['choice'];
  ways: readonly [Way, Way];
  noun: string;
  read(cell: Cell, way: Way): Value | undefined;
  show(value: Value): string;
}

const DATES: Convention<(typeof DATE_ORDERS)[number], string> = {
  choice: 'dateOrder',
  ways: DATE_ORDERS,
  noun: 'a date',
  read: writtenDate,
  show: formatCalendarDate,
};

const NUMBERS: Convention<(typeof DECIMAL_MARKS)[number], number> = {
  choice: 'decimalMark',
  ways: DECIMAL_MARKS,
  noun: 'a number',
  read: writtenNumber,
  show: (value) => value.toLocaleString('en-US', { useGrouping: false }),
};

const NO_VALUE = /^(n\/a|null|[-–—]|\?+|not (listed|stated|given|specified)|(error: )?#[a-z/0]+[?!]?)?$/i;
const SAMPLE_LENGTH = 60;

function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && !NO_VALUE.test(String(cell).trim());
}

function excerpt(cell: Cell): string {
  const text = String(cell).trim().replace(/\s+/g, ' ');
  return text.length > SAMPLE_LENGTH ? `${text.slice(0, SAMPLE_LENGTH)}…` : text;
}

/** The filled rows below a header, read by field. */
export class Table<Field extends string> {
  private readonly questions = new Map<string, TableQuestion>();

  constructor(
    readonly rows: TableRow[],
    private readonly columns: string[],
    private readonly places: Places<Field>,
    private readonly rules: ColumnRules<Field>,
    private readonly choices: TableChoices,
  ) {}

  has(field: Field): boolean {
    return this.places[field].length > 0;
  }

  /** The cell exactly as it was written. */
  text(row: TableRow, field: Field): string {
    return String(this.cell(row, field) ?? '');
  }

  /** The trimmed cell, or null when it is empty or holds a stand-in such as `N/A`. */
  value(row: TableRow, field: Field): string | null {
    return this.values(row, field)[0]?.text ?? null;
  }

  /** The filled cells of a field that has several columns. */
  values(row: TableRow, field: Field): { column: string; text: string }[] {
    return this.places[field].flatMap((place) => {
      const cell = row.cells[place];
      return isFilled(cell) ? [{ column: this.columns[place] ?? '', text: String(cell).trim() }] : [];
    });
  }

  /** Reads a column as calendar dates. Where it leaves the order open, the `related` columns may settle it. */
  dates(field: Field, ...related: Field[]): Reading<string> {
    return this.reading(DATES, this.choices.dateOrder, field, related);
  }

  /** As `dates`, for what has already happened, which may be written without its year. */
  pastDates(field: Field, ...related: Field[]): Reading<string> {
    return this.reading({ ...DATES, read: writtenPastDate }, this.choices.dateOrder, field, related);
  }

  /** Reads a column as numbers. Where it leaves the decimal mark open, the `related` columns may settle it. */
  numbers(field: Field, ...related: Field[]): Reading<number> {
    return this.reading(NUMBERS, this.choices.decimalMark, field, related);
  }

  /** Its questions are those that `dates` and `numbers` have met, so ask for it after them. */
  get layout(): TableLayout {
    return {
      columns: this.columns.map((name, place) => ({
        name,
        sample: excerpt(this.rows.find(({ cells }) => isFilled(cells[place]))?.cells[place] ?? ''),
      })),
      fields: (Object.keys(this.rules) as Field[])
        .filter((field) => !this.rules[field].rare || this.has(field))
        .map((field) => ({
          field,
          label: this.rules[field].label,
          required: this.rules[field].required ?? false,
          columns: this.places[field].map((place) => this.columns[place] ?? ''),
        })),
      questions: [...this.questions.values()],
    };
  }

  /** Stops an import that would have to guess. The refusal's field is the choice that settles it. */
  refuseIfUnsettled(): void {
    const { fields, questions } = this.layout;
    const missing = fields.find(({ required, columns }) => required && columns.length === 0);
    if (missing) {
      const found = this.columns.join(', ');
      throw invalid('map', `No column was recognised as "${missing.field}". The file has ${found}.`);
    }
    if (questions[0]) throw invalid(questions[0].choice, questions[0].message);
  }

  private cell(row: TableRow, field: Field): Cell | undefined {
    return row.cells[this.places[field][0] ?? -1];
  }

  private filled(field: Field): { row: TableRow; cell: Cell }[] {
    return this.rows.flatMap((row) => {
      const cell = this.cell(row, field);
      return isFilled(cell) ? [{ row, cell }] : [];
    });
  }

  /** The way that more of the column's cells can be read in. */
  private evidentWay<Way extends string>(
    convention: Convention<Way, unknown>,
    field: Field,
  ): Way | undefined {
    const cells = [...new Set(this.filled(field).map(({ cell }) => cell))];
    const fits = (way: Way): number =>
      cells.filter((cell) => convention.read(cell, way) !== undefined).length;
    const [one, other] = convention.ways;
    const lead = fits(one) - fits(other);
    return lead === 0 ? undefined : lead > 0 ? one : other;
  }

  private reading<Way extends string, Value>(
    convention: Convention<Way, Value>,
    chosen: Way | undefined,
    field: Field,
    related: Field[],
  ): Reading<Value> {
    const column = this.columns[this.places[field][0] ?? -1] ?? '';
    const evident = [field, ...related].map((each) => this.evidentWay(convention, each)).find(Boolean);
    const way = chosen ?? evident;
    if (!way) this.askIfInDoubt(convention, field, column);
    return (row) => {
      const cell = this.cell(row, field);
      if (!isFilled(cell)) return null;
      const value = convention.read(cell, way ?? convention.ways[0]);
      if (value === undefined)
        throw new Unreadable(`${column}: "${excerpt(cell)}" is not ${convention.noun}.`);
      return value;
    };
  }

  private askIfInDoubt<Way extends string, Value>(
    convention: Convention<Way, Value>,
    field: Field,
    column: string,
  ): void {
    const { choice, ways } = convention;
    for (const { row, cell } of this.questions.has(choice) ? [] : this.filled(field)) {
      const answers = ways.flatMap((way) => {
        const value = convention.read(cell, way);
        return value === undefined ? [] : [{ value: way, label: convention.show(value) }];
      });
      const [one, other] = answers;
      if (!one || !other || one.label === other.label) continue;
      const message = `"${excerpt(cell)}" under ${column}, in row ${row.number}, could be ${one.label} or ${other.label}.`;
      this.questions.set(choice, { choice, message, answers });
      return;
    }
  }
}

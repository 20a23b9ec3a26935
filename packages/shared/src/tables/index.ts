import { z } from 'zod';

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

/** How a person settles what a file leaves open. An import's query extends this. */
export const tableChoices = z.object({
  /** `FIELD=COLUMN`. Naming a field twice gives it two columns, and `FIELD=` gives it none. */
  map: z
    .union([z.string().transform((one) => [one]), z.array(z.string())])
    .pipe(z.array(z.string().max(300).includes('=', 'Write a mapping as FIELD=COLUMN.')).max(60))
    .optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  decimalMark: z.enum(DECIMAL_MARKS).optional(),
});
export type TableChoices = z.output<typeof tableChoices>;

/** Something that the file alone cannot settle, and the choice that does. */
export const tableQuestion = z.object({
  choice: z.enum(['dateOrder', 'decimalMark']),
  message: z.string(),
  answers: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type TableQuestion = z.output<typeof tableQuestion>;

/** How a file was understood, for a preview to show and the person to correct. */
export const tableLayout = z.object({
  columns: z.array(z.object({ name: z.string(), sample: z.string() })),
  fields: z.array(
    z.object({ field: z.string(), label: z.string(), required: z.boolean(), columns: z.array(z.string()) }),
  ),
  questions: z.array(tableQuestion),
});
export type TableLayout = z.output<typeof tableLayout>;

/** `row` is the number that a spreadsheet shows beside it. */
export const rowProblem = z.object({ row: z.int(), cause: z.string() });
export type RowProblem = z.output<typeof rowProblem>;

/** Whether the file can be imported as it is now understood. */
export function isSettled({ fields, questions }: TableLayout): boolean {
  return questions.length === 0 && fields.every(({ required, columns }) => !required || columns.length > 0);
}

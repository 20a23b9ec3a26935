export type { ColumnRule } from './find-columns';
export { readTable, type TableRules } from './read-table';
export { type Reading, type Table, type TableRow, Unreadable } from './table';
export { unzipChosen } from './unzip-chosen';
export { sendCsv, writeCsv } from './write-csv';

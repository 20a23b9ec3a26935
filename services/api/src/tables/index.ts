export { type ColumnRule, MAX_ROWS_ABOVE_HEADER } from './find-columns';
export { delimitedText } from './read-sheets';
export { readTable } from './read-table';
export { type Reading, type Table, type TableRow, Unreadable } from './table';
export { unzipChosen } from './unzip-chosen';
export { sendCsv, writeCsv } from './write-csv';

import { Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { EntryQueries } from './entries.queries';
import { SearchIndex } from './search-index';
import {
  type EntriesTable,
  groupSearchEntries,
  memberSearchEntries,
  organizationSearchEntries,
  vacancySearchEntries,
} from './search-index.tables';
import { Spelling } from './spelling';

/** An index for each kind of record that can be searched for. */
@Injectable()
export class SearchIndexes {
  readonly job: SearchIndex;
  readonly person: SearchIndex;
  readonly organization: SearchIndex;
  readonly group: SearchIndex;

  constructor(db: Database, spelling: Spelling) {
    const open = (table: EntriesTable, teachesSpelling = true): SearchIndex =>
      new SearchIndex(new EntryQueries(db, table), spelling, { teachesSpelling });
    this.job = open(vacancySearchEntries);
    this.person = open(memberSearchEntries, false);
    this.organization = open(organizationSearchEntries);
    this.group = open(groupSearchEntries);
  }
}

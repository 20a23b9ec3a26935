import { Injectable } from '@nestjs/common';
import { OrganizationService } from '../organizations/organizations.service';
import { SearchIndexes } from '../search-index/search-indexes';
import { VacancyService } from '../vacancies/vacancies.service';
import type { VacancyRow } from '../vacancies/vacancies.tables';
import { jobDocument } from './job-facets';
import { JobQueries } from './jobs.queries';

/** Keeps exactly the open vacancies in the index, in the transaction that changes them. */
@Injectable()
export class JobIndexer {
  constructor(
    private readonly indexes: SearchIndexes,
    private readonly queries: JobQueries,
    vacancies: VacancyService,
    organizations: OrganizationService,
  ) {
    vacancies.changed.listen((rows) => this.index(rows));
    organizations.changed.listen(async ({ orgId, renamed }) => {
      if (renamed) await this.index(await queries.openOf(orgId));
    });
  }

  private async index(rows: VacancyRow[]): Promise<void> {
    await this.indexes.job.remove(rows.filter(({ status }) => status === 'closed').map(({ id }) => id));
    const open = rows.filter(({ status }) => status === 'open');
    if (open.length === 0) return;
    const names = await this.queries.organizationNames([...new Set(open.map(({ orgId }) => orgId))]);
    await this.indexes.job.put(open.map((vacancy) => jobDocument(vacancy, names.get(vacancy.orgId) ?? '')));
  }
}

import { Injectable } from '@nestjs/common';
import type { RowProblem } from '@rung/shared/tables';
import {
  MAX_IMPORTED_ORGANIZATIONS,
  VACANCY_IMPORT_LIMITS,
  type VacancyImportChoices,
  type VacancyImportReport,
} from '@rung/shared/vacancy-import';
import { OrganizationService } from '../organizations/organizations.service';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { tooLarge } from '../platform/http/refusals';
import { inBatches } from '../platform/in-batches';
import { readTable } from '../tables';
import { VacancyService } from '../vacancies/vacancies.service';
import type { NewVacancy } from '../vacancies/vacancies.tables';
import { type ReadVacancy, readVacancies } from './read-vacancies';
import { VACANCY_COLUMNS } from './vacancy-columns';
import { VacancyImportQueries } from './vacancy-import.queries';

/** Each batch is a transaction, short enough for other requests to get their turn on the embedded database. */
const BATCH_ROWS = 200;
const PART_ROWS = 25;
const ANALYZE_FROM_ROWS = 500;
const EXAMPLES = 3;

interface ImportOrder extends VacancyImportChoices {
  /** Takes the rows that do not go to an organization by name. Left out, it is the admin's only one. */
  orgId?: string;
  organizationsFromFile: boolean;
  publish: boolean;
  preview: boolean;
}

/** An organization without an id is yet to be created. */
interface Destination {
  id?: string;
  name: string;
}
type Placed = ReadVacancy & { destination: Destination };

@Injectable()
export class VacancyImportService {
  constructor(
    private readonly db: Database,
    private readonly queries: VacancyImportQueries,
    private readonly organizations: OrganizationService,
    private readonly vacancies: VacancyService,
  ) {}

  async run(
    adminId: string,
    path: string,
    order: ImportOrder,
    progress?: (done: number, total: number) => void,
  ): Promise<VacancyImportReport> {
    const table = await readTable(path, { columns: VACANCY_COLUMNS, ...VACANCY_IMPORT_LIMITS }, order);
    const { read, problems } = readVacancies(table, order);
    if (!order.preview) table.refuseIfUnsettled();

    const { placed, homeless } = await this.place(adminId, read, order);
    const unseen = await this.notYetImported(adminId, placed);
    const wanted = unseen.filter(({ ad }) => !ad.closesAt || ad.closesAt > now());
    const unfounded = new Set(wanted.map(({ destination }) => destination).filter(({ id }) => !id));
    if (unfounded.size > MAX_IMPORTED_ORGANIZATIONS) {
      throw tooLarge(`This file names more than ${MAX_IMPORTED_ORGANIZATIONS} new organizations.`);
    }
    const created = order.preview ? wanted.length : await this.add(adminId, wanted, order.publish, progress);

    return {
      created,
      skipped: table.rows.length - created,
      alreadyImported: placed.length - unseen.length + wanted.length - created,
      pastClosing: unseen.length - wanted.length,
      faulty: problems.length + homeless.length,
      problems: [...problems, ...homeless].sort((a, b) => a.row - b.row),
      newOrganizations: unfounded.size,
      examples: wanted.slice(0, EXAMPLES).map(({ row, ad }) => ({ ...ad, row })),
      layout: table.layout,
    };
  }

  /** Only the admin's own organizations are matched by name, so nobody can post as another's. */
  private async place(
    adminId: string,
    read: ReadVacancy[],
    { orgId, organizationsFromFile }: ImportOrder,
  ): Promise<{ placed: Placed[]; homeless: RowProblem[] }> {
    const own = await this.queries.organizationsOf(adminId);
    const fallback = own.find(({ id }) => (orgId ? id === orgId : own.length === 1));
    const byName = new Map<string, Destination>(
      own.toReversed().map((each) => [each.name.toLowerCase(), each]),
    );
    const named = (name: string): Destination => {
      const destination = byName.get(name.toLowerCase()) ?? { name };
      byName.set(name.toLowerCase(), destination);
      return destination;
    };
    // Once a file names organizations, a row that names none is a slip, unless the admin chose one for it.
    const takesUnnamed = orgId !== undefined || read.every(({ organization }) => !organization);

    const placed: Placed[] = [];
    const homeless: RowProblem[] = [];
    for (const vacancy of read) {
      const name = organizationsFromFile ? vacancy.organization : null;
      const destination = name ? named(name) : takesUnnamed && fallback;
      if (destination) placed.push({ ...vacancy, destination });
      else homeless.push({ row: vacancy.row, cause: 'Organization: Fill this in.' });
    }
    return { placed, homeless };
  }

  private async notYetImported(adminId: string, placed: Placed[]): Promise<Placed[]> {
    const imported = await this.queries.imported(
      adminId,
      placed.map(({ importKey }) => importKey),
    );
    const seen = new Set(imported.map(({ orgId, importKey }) => `${orgId} ${importKey}`));
    return placed.filter(({ destination, importKey }) => {
      const identity = `${destination.id ?? destination.name} ${importKey}`;
      return !seen.has(identity) && seen.add(identity);
    });
  }

  private async add(
    adminId: string,
    wanted: Placed[],
    publish: boolean,
    progress?: (done: number, total: number) => void,
  ): Promise<number> {
    let created = 0;
    for (const [at, batch] of inBatches(wanted, BATCH_ROWS).entries()) {
      created += await this.db.transaction(async () => {
        const rows = [];
        for (const { ad, importKey, destination } of batch) {
          destination.id ??= (await this.organizations.create(adminId, { name: destination.name })).id;
          rows.push({ ...ad, importKey, orgId: destination.id });
        }
        return this.addSideBySide(rows, publish);
      });
      progress?.(at * BATCH_ROWS + batch.length, wanted.length);
    }
    if (created >= ANALYZE_FROM_ROWS) await this.queries.refreshStatistics();
    return created;
  }

  /** In parts, so that one is being indexed while the database stores another. */
  private async addSideBySide(rows: NewVacancy[], publish: boolean): Promise<number> {
    const parts = inBatches(rows, PART_ROWS).map((part) => this.vacancies.addImported(part, publish));
    // If one fails, the others must not outlive the transaction.
    await Promise.allSettled(parts);
    return (await Promise.all(parts)).reduce((sum, count) => sum + count, 0);
  }
}

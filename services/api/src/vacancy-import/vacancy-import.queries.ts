import { Injectable } from '@nestjs/common';
import { and, asc, sql } from 'drizzle-orm';
import { administeredBy, organizations } from '../organizations/organizations.tables';
import { Database } from '../platform/database/database';
import { vacancies } from '../vacancies/vacancies.tables';

@Injectable()
export class VacancyImportQueries {
  constructor(private readonly db: Database) {}

  organizationsOf(adminId: string): Promise<{ id: string; name: string }[]> {
    return this.db.orm
      .select({ id: organizations.id, name: organizations.name })
      .from(organizations)
      .where(administeredBy(adminId, organizations.id))
      .orderBy(asc(organizations.createdAt));
  }

  imported(adminId: string, keys: string[]): Promise<{ orgId: string; importKey: string | null }[]> {
    return this.db.orm
      .select({ orgId: vacancies.orgId, importKey: vacancies.importKey })
      .from(vacancies)
      .where(
        and(administeredBy(adminId, vacancies.orgId), sql`${vacancies.importKey} = any(${sql.param(keys)})`),
      );
  }

  /** Without fresh statistics, the planner would go on treating the tables as nearly empty. */
  async refreshStatistics(): Promise<void> {
    await this.db.rows(sql`analyze`);
  }
}

import { Injectable } from '@nestjs/common';
import { type ApplicationStatus, isDecision } from '@rung/shared/applications';
import type { Page, PageQuery } from '@rung/shared/core';
import type { MemberSummary } from '@rung/shared/profiles';
import { and, eq, getTableColumns, inArray, isNull, ne, sql } from 'drizzle-orm';
import { administeredBy } from '../organizations/organizations.tables';
import { now } from '../platform/clock';
import { Database } from '../platform/database/database';
import { Inserter } from '../platform/database/inserter';
import { onlyRow } from '../platform/database/only-row';
import { creationOf, cutPage, TimeOrder } from '../platform/database/paging';
import { members, memberSummaryColumns } from '../profiles/profiles.tables';
import {
  applicationFiles,
  type ApplicationMoveRow,
  applicationMoves,
  type ApplicationRow,
  applications,
  applicationSnapshots,
  type Snapshots,
} from './applications.tables';

export type OwnApplicationsQuery = PageQuery & { status?: ApplicationStatus };

const newestFirst = new TimeOrder(applications.createdAt, applications.id);

@Injectable()
export class ApplicationQueries {
  private readonly newApplications;
  private readonly newSnapshots;
  private readonly newMoves;

  constructor(private readonly db: Database) {
    this.newApplications = new Inserter(db, applications, 'skip');
    this.newSnapshots = new Inserter(db, applicationSnapshots);
    this.newMoves = new Inserter(db, applicationMoves);
  }

  /** Gives nothing when the member already has a live application for the vacancy. */
  async insert(application: typeof applications.$inferInsert): Promise<ApplicationRow | undefined> {
    const [row] = await this.newApplications.addAndRead([application]);
    return row;
  }

  async keepWhatWasSent(
    applicationId: string,
    snapshots: Snapshots & { searchText: string },
    fileUrls: string[],
  ): Promise<void> {
    await this.newSnapshots.add([{ applicationId, ...snapshots }]);
    if (fileUrls.length === 0) return;
    await this.db.orm
      .insert(applicationFiles)
      .values(fileUrls.map((fileUrl) => ({ applicationId, fileUrl })))
      .onConflictDoNothing();
  }

  /** With `lock`, moves of the same application take turns. */
  async byId(
    id: string,
    viewerId: string,
    lock = false,
  ): Promise<(ApplicationRow & { viewerIsAdmin: boolean }) | undefined> {
    const query = this.db.orm
      .select({
        ...getTableColumns(applications),
        viewerIsAdmin: administeredBy(viewerId, applications.orgId),
      })
      .from(applications)
      .where(eq(applications.id, id));
    const [row] = await (lock ? query.for('no key update') : query);
    return row;
  }

  async whatWasSent({ id, userId }: ApplicationRow): Promise<Snapshots & { applicant: MemberSummary }> {
    const rows = await this.db.orm
      .select({
        snapshot: applicationSnapshots.snapshot,
        ad: applicationSnapshots.ad,
        applicant: memberSummaryColumns,
      })
      .from(applicationSnapshots)
      .innerJoin(members, eq(members.id, userId))
      .where(eq(applicationSnapshots.applicationId, id));
    return onlyRow(rows);
  }

  history(id: string): Promise<ApplicationMoveRow[]> {
    return this.db.orm
      .select()
      .from(applicationMoves)
      .where(eq(applicationMoves.applicationId, id))
      .orderBy(applicationMoves.createdAt, applicationMoves.id);
  }

  recordSteps(
    applicationId: string,
    steps: ApplicationStatus[],
    actorId: string,
  ): Promise<ApplicationMoveRow[]> {
    return this.newMoves.addAndRead(steps.map((status) => ({ applicationId, status, actorId })));
  }

  async setStatus(id: string, status: ApplicationStatus): Promise<ApplicationRow> {
    const updatedAt = now();
    return onlyRow(
      await this.db.orm
        .update(applications)
        .set({
          status,
          updatedAt,
          ...(status !== 'viewed' && { remindAt: null }),
          ...(isDecision(status) && { repliedAt: sql`coalesce(${applications.repliedAt}, ${updatedAt})` }),
        })
        .where(eq(applications.id, id))
        .returning(),
    );
  }

  async setSteppedBack(id: string, steppedBackAt: Date | null): Promise<void> {
    await this.db.orm.update(applications).set({ steppedBackAt }).where(eq(applications.id, id));
  }

  /** Marks as replied what the member is still waiting to hear about from the admin's organizations. */
  markReplied(userId: string, adminId: string): Promise<ApplicationRow[]> {
    return this.db.orm
      .update(applications)
      .set({ repliedAt: now(), remindAt: null })
      .where(
        and(
          eq(applications.userId, userId),
          inArray(applications.status, ['submitted', 'viewed']),
          isNull(applications.repliedAt),
          administeredBy(adminId, applications.orgId),
        ),
      )
      .returning();
  }

  async ofMember(userId: string, query: OwnApplicationsQuery): Promise<Page<ApplicationRow>> {
    const rows = await this.db.orm
      .select()
      .from(applications)
      .where(
        and(
          eq(applications.userId, userId),
          query.status && eq(applications.status, query.status),
          newestFirst.after(query),
        ),
      )
      .orderBy(...newestFirst.columns)
      .limit(query.limit + 1);
    return cutPage(rows, query, creationOf);
  }

  /** The vacancies whose `applicantCount` includes the member. */
  async vacanciesCounting(userId: string): Promise<string[]> {
    const rows = await this.db.orm
      .select({ vacancyId: applications.vacancyId })
      .from(applications)
      .where(and(eq(applications.userId, userId), ne(applications.status, 'withdrawn')))
      .orderBy(applications.vacancyId);
    return rows.map(({ vacancyId }) => vacancyId);
  }

  async wasFileSentTo(fileUrl: string, adminId: string): Promise<boolean> {
    const rows = await this.db.orm
      .select({ id: applications.id })
      .from(applicationFiles)
      .innerJoin(applications, eq(applications.id, applicationFiles.applicationId))
      .where(and(eq(applicationFiles.fileUrl, fileUrl), administeredBy(adminId, applications.orgId)))
      .limit(1);
    return rows.length > 0;
  }
}

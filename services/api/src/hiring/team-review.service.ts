import { Injectable } from '@nestjs/common';
import { MAX_TEAM_NOTES } from '@rung/shared/hiring';
import { ApplicationService } from '../applications/applications.service';
import { OrganizationService } from '../organizations/organizations.service';
import { againstRule, forbidden, notFound } from '../platform/http/refusals';
import { LiveEvents } from '../platform/live-events';
import { MemberService } from '../profiles/members.service';
import { type AuthoredNote, type TeamRecordRows, TeamReviewQueries } from './team-review.queries';

@Injectable()
export class TeamReviewService {
  constructor(
    private readonly queries: TeamReviewQueries,
    private readonly applications: ApplicationService,
    private readonly organizations: OrganizationService,
    private readonly members: MemberService,
    private readonly live: LiveEvents,
  ) {}

  async record(adminId: string, id: string): Promise<TeamRecordRows> {
    const { side } = await this.applications.seenBy(adminId, id);
    if (side !== 'admin') throw forbidden('Only the employer can read this.');
    return this.queries.record(id);
  }

  async addNote(adminId: string, id: string, text: string): Promise<AuthoredNote> {
    await this.beginChange(adminId, id);
    if ((await this.queries.noteCount(id)) >= MAX_TEAM_NOTES) {
      throw againstRule('too_many_notes', `An application takes at most ${MAX_TEAM_NOTES} notes.`, 'text');
    }
    const note = await this.queries.addNote({ applicationId: id, authorId: adminId, text });
    return { ...note, author: await this.members.get(adminId) };
  }

  async removeNote(adminId: string, id: string, noteId: string): Promise<void> {
    await this.beginChange(adminId, id);
    if (!(await this.queries.removeNote(id, noteId, adminId))) throw notFound('note');
  }

  async rate(adminId: string, id: string, stars: number | null): Promise<TeamRecordRows> {
    await this.beginChange(adminId, id);
    await this.queries.rate(id, adminId, stars);
    return this.queries.record(id);
  }

  /** Refuses all but the team, whose open apps hear of the change. An applicant who is also an admin does not. */
  private async beginChange(adminId: string, id: string): Promise<void> {
    const { orgId, userId, vacancyId } = await this.applications.heldBy(adminId, id, 'admin');
    const { adminIds } = await this.organizations.get(orgId);
    const paths = [`/applications/${id}/team`, `/vacancies/${vacancyId}/applications`];
    this.live.publish(
      adminIds.filter((colleague) => colleague !== userId),
      'stale',
      { paths },
    );
  }
}

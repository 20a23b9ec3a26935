import { Injectable } from '@nestjs/common';
import { appLinks } from '@rung/shared/links';
import type { ReportTarget } from '@rung/shared/moderation';
import { ChatService } from '../chat/chat.service';
import { OrganizationService } from '../organizations/organizations.service';
import { PostService } from '../posts/posts.service';
import { ReactionService } from '../posts/reactions.service';
import { MemberService } from '../profiles/members.service';
import { VacancyService } from '../vacancies/vacancies.service';
import { Takedowns } from './takedowns';

interface Description {
  userId?: string | null;
  orgId?: string | null;
  texts: (string | null)[];
  targetPath: string;
}

interface Target {
  /** Refuses what the reporter could not see themselves. */
  describe(reporterId: string, id: string): Promise<Description>;
  remove?(id: string): Promise<void>;
}

/** How each kind of thing is shown to a moderator, and removed. */
@Injectable()
export class ReportTargets {
  readonly byType: Record<ReportTarget, Target>;

  constructor(
    chat: ChatService,
    members: MemberService,
    organizations: OrganizationService,
    posts: PostService,
    reactions: ReactionService,
    takedowns: Takedowns,
    vacancies: VacancyService,
  ) {
    this.byType = {
      post: {
        async describe(reporterId, id) {
          const { userId, orgId, text } = await posts.get(reporterId, id);
          return { userId, orgId, texts: [text], targetPath: appLinks.post(id) };
        },
        remove: (id) => posts.hide(id),
      },
      comment: {
        async describe(reporterId, id) {
          const { authorId, postId, text } = await reactions.getComment(id);
          await posts.get(reporterId, postId);
          return { userId: authorId, texts: [text], targetPath: appLinks.post(postId) };
        },
        remove: (id) => reactions.eraseComment(id),
      },
      message: {
        // A moderator sees the one message, and never the conversation.
        async describe(reporterId, id) {
          const { senderId, text, imageUrl } = await chat.messageFor(reporterId, id);
          return {
            userId: senderId,
            texts: [text, imageUrl && '(An image)'],
            targetPath: appLinks.member(senderId),
          };
        },
        remove: (id) => chat.erase(id),
      },
      member: {
        async describe(_, id) {
          const { headline, summary } = await members.get(id);
          return { userId: id, texts: [headline, summary], targetPath: appLinks.member(id) };
        },
      },
      organization: {
        async describe(_, id) {
          return {
            orgId: id,
            texts: [(await organizations.get(id)).description],
            targetPath: appLinks.organization(id),
          };
        },
        remove: (id) => takedowns.ofOrganization(id),
      },
      vacancy: {
        async describe(reporterId, id) {
          const { orgId, title, description } = await vacancies.visibleTo(reporterId, id);
          return { orgId, texts: [title, description], targetPath: appLinks.job(id) };
        },
        remove: (id) => takedowns.ofVacancy(id),
      },
    };
  }
}

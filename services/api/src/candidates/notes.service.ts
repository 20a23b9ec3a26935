import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@rung/shared/core';
import { found } from '../platform/http/refusals';
import { PreferenceService } from '../preferences/preferences.service';
import { MemberService } from '../profiles/members.service';
import { CandidateService } from './candidates.service';
import { CandidateNoteQueries, type SignedNote } from './notes.queries';

interface Subject {
  orgId: string;
  userId: string;
}

@Injectable()
export class CandidateNoteService {
  constructor(
    private readonly queries: CandidateNoteQueries,
    private readonly candidates: CandidateService,
    private readonly members: MemberService,
    private readonly preferences: PreferenceService,
  ) {}

  async all(adminId: string, subject: Subject, query: PageQuery): Promise<Page<SignedNote>> {
    await this.refuseUndiscovered(adminId, subject);
    return this.queries.page(subject.orgId, subject.userId, query);
  }

  async add(authorId: string, subject: Subject, text: string): Promise<SignedNote> {
    await this.refuseUndiscovered(authorId, subject);
    const { displayName } = await this.members.get(authorId);
    return { ...(await this.queries.insert({ ...subject, authorId, text })), authorName: displayName };
  }

  async remove(authorId: string, id: string): Promise<void> {
    found(await this.queries.removeOwn(authorId, id), 'note');
  }

  /** Nobody discovers themselves, so a candidate who becomes an admin still cannot read the notes on them. */
  private async refuseUndiscovered(adminId: string, { orgId, userId }: Subject): Promise<void> {
    await this.candidates.discover(await this.preferences.employerView(adminId, orgId), userId);
  }
}

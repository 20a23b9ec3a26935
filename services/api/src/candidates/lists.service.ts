import { Injectable } from '@nestjs/common';
import { type Candidate, type CandidateList, MAX_CANDIDATE_LISTS } from '@rung/shared/candidates';
import { distinctNames, type Page, type PageQuery } from '@rung/shared/core';
import { againstRule, found } from '../platform/http/refusals';
import type { EmployerView } from '../preferences/employer-view';
import { PreferenceService } from '../preferences/preferences.service';
import { CandidateService } from './candidates.service';
import type { CandidateListRow } from './candidates.tables';
import { CandidateListQueries } from './lists.queries';

function refuseRepeat(lists: CandidateListRow[], name: string): void {
  if (distinctNames([...lists.map((list) => list.name), name]).length <= lists.length)
    throw againstRule('list_exists', 'Your team already has a list with this name.', 'name');
}

@Injectable()
export class CandidateListService {
  constructor(
    private readonly queries: CandidateListQueries,
    private readonly candidates: CandidateService,
    private readonly preferences: PreferenceService,
  ) {}

  async all(adminId: string, orgId: string, query: PageQuery): Promise<Page<CandidateList>> {
    return this.queries.page(await this.preferences.employerView(adminId, orgId), query);
  }

  async create(adminId: string, orgId: string, name: string): Promise<CandidateList> {
    await this.preferences.employerView(adminId, orgId);
    const lists = await this.queries.lockAll(orgId);
    refuseRepeat(lists, name);
    if (lists.length >= MAX_CANDIDATE_LISTS)
      throw againstRule('too_many_lists', `An organization can keep ${MAX_CANDIDATE_LISTS} lists.`, 'name');
    return { ...(await this.queries.insert(orgId, name)), size: 0 };
  }

  async rename(adminId: string, id: string, name: string): Promise<void> {
    const { orgId } = await this.viewOf(adminId, id);
    const others = (await this.queries.lockAll(orgId)).filter((list) => list.id !== id);
    refuseRepeat(others, name);
    await this.queries.rename(id, name);
  }

  async remove(adminId: string, id: string): Promise<void> {
    await this.viewOf(adminId, id);
    await this.queries.remove(id);
  }

  async candidatesOn(adminId: string, id: string, query: PageQuery): Promise<Page<Candidate>> {
    const view = await this.viewOf(adminId, id);
    const page = await this.queries.candidates(view, id, query);
    return { ...page, items: await this.candidates.describe(view, page.items) };
  }

  async add(adminId: string, id: string, userId: string, fieldId?: string): Promise<void> {
    await this.queries.add(
      id,
      await this.candidates.discover(await this.viewOf(adminId, id), userId, fieldId),
    );
  }

  async drop(adminId: string, id: string, userId: string): Promise<void> {
    await this.viewOf(adminId, id);
    await this.queries.drop(id, userId);
  }

  private async viewOf(adminId: string, listId: string): Promise<EmployerView> {
    const { orgId } = found(await this.queries.byId(listId), 'list');
    return this.preferences.employerView(adminId, orgId);
  }
}

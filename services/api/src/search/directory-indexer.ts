import { Injectable } from '@nestjs/common';
import { GroupService } from '../groups/groups.service';
import { MatchIndexer } from '../matching/match-indexer';
import { OrganizationService } from '../organizations/organizations.service';
import { ProfileHooks } from '../profiles/profile-hooks';
import { SearchIndexes } from '../search-index/search-indexes';
import { SearchQueries } from './search.queries';

/** Keeps people, organizations and groups in their indexes. An entry goes when its record does. */
@Injectable()
export class DirectoryIndexer {
  constructor(
    indexes: SearchIndexes,
    queries: SearchQueries,
    profiles: ProfileHooks,
    matches: MatchIndexer,
    organizations: OrganizationService,
    groups: GroupService,
  ) {
    const putPeople = async (userIds: string[]): Promise<void> =>
      indexes.person.put(await queries.memberDocuments(userIds));
    profiles.changed.listen(({ userId }) => putPeople([userId]));
    matches.caughtUp.listen(({ userIds }) => putPeople(userIds));

    organizations.changed.listen(async ({ orgId }) => {
      const { id, createdAt, name, location, description } = await organizations.get(orgId);
      await indexes.organization.put([
        { id, listedAt: createdAt, title: name, headings: [location ?? ''], text: description },
      ]);
    });

    groups.created.listen(({ id, createdAt, name, description }) =>
      indexes.group.put([{ id, listedAt: createdAt, title: name, headings: [], text: description }]),
    );
  }
}

import { Injectable } from '@nestjs/common';
import { GroupService } from '../groups/groups.service';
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
    organizations: OrganizationService,
    groups: GroupService,
  ) {
    profiles.changed.listen(async ({ userId }) => indexes.person.put(await queries.memberDocuments(userId)));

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

import { Module } from '@nestjs/common';
import { GroupsModule } from '../groups/groups.module';
import { MatchingModule } from '../matching/matching.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { SearchIndexModule } from '../search-index/search-index.module';
import { DirectoryIndexer } from './directory-indexer';
import { SearchController } from './search.controller';
import { SearchQueries } from './search.queries';
import { SearchService } from './search.service';

@Module({
  imports: [ProfilesModule, OrganizationsModule, GroupsModule, MatchingModule, SearchIndexModule],
  controllers: [SearchController],
  providers: [SearchQueries, DirectoryIndexer, SearchService],
})
export class SearchModule {}

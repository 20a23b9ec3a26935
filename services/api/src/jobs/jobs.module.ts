import { Module } from '@nestjs/common';
import { HiringModule } from '../hiring/hiring.module';
import { MatchingModule } from '../matching/matching.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { SearchIndexModule } from '../search-index/search-index.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { VocabularyModule } from '../vocabulary/vocabulary.module';
import { JobDetailService } from './job-detail.service';
import { JobIndexer } from './job-indexer';
import { JobSearchService } from './job-search.service';
import { JobsController } from './jobs.controller';
import { JobQueries } from './jobs.queries';

@Module({
  imports: [
    VocabularyModule,
    HiringModule,
    OrganizationsModule,
    VacanciesModule,
    SearchIndexModule,
    MatchingModule,
  ],
  controllers: [JobsController],
  providers: [JobQueries, JobIndexer, JobSearchService, JobDetailService],
  exports: [JobQueries, JobSearchService],
})
export class JobsModule {}

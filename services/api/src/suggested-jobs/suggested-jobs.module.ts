import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module';
import { MatchingModule } from '../matching/matching.module';
import { PreferencesModule } from '../preferences/preferences.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { VocabularyModule } from '../vocabulary/vocabulary.module';
import { SuggestedJobsController } from './suggested-jobs.controller';
import { SuggestedJobQueries } from './suggested-jobs.queries';
import { SuggestedJobService } from './suggested-jobs.service';
import { SuggestionOrder } from './suggestion-order';

@Module({
  imports: [ProfilesModule, VacanciesModule, PreferencesModule, VocabularyModule, MatchingModule, JobsModule],
  controllers: [SuggestedJobsController],
  providers: [SuggestedJobQueries, SuggestedJobService, SuggestionOrder],
})
export class SuggestedJobsModule {}

import { Module } from '@nestjs/common';
import { MatchingModule } from '../matching/matching.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { PreferencesModule } from '../preferences/preferences.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { VocabularyModule } from '../vocabulary/vocabulary.module';
import { CandidateFactQueries } from './candidate-facts.queries';
import { CandidateIndexer } from './candidate-indexer';
import { CandidateSearchQueries } from './candidate-search.queries';
import { CandidatesController } from './candidates.controller';
import { CandidateService } from './candidates.service';
import { CandidateListsController } from './lists.controller';
import { CandidateListQueries } from './lists.queries';
import { CandidateListService } from './lists.service';
import { CandidateNotesController } from './notes.controller';
import { CandidateNoteQueries } from './notes.queries';
import { CandidateNoteService } from './notes.service';
import { SavedCandidateSearchesController } from './saved-searches.controller';
import { SavedCandidateSearchQueries } from './saved-searches.queries';
import { SavedCandidateSearchService } from './saved-searches.service';
import { VacancyMatchService } from './vacancy-matches.service';

@Module({
  imports: [
    MatchingModule,
    NotificationsModule,
    PreferencesModule,
    ProfilesModule,
    VacanciesModule,
    VocabularyModule,
  ],
  controllers: [
    CandidatesController,
    CandidateListsController,
    CandidateNotesController,
    SavedCandidateSearchesController,
  ],
  providers: [
    CandidateFactQueries,
    CandidateIndexer,
    CandidateSearchQueries,
    CandidateService,
    CandidateListQueries,
    CandidateListService,
    CandidateNoteQueries,
    CandidateNoteService,
    SavedCandidateSearchQueries,
    SavedCandidateSearchService,
    VacancyMatchService,
  ],
  exports: [CandidateService],
})
export class CandidatesModule {}

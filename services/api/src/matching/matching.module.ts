import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { PreferencesModule } from '../preferences/preferences.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { VocabularyModule } from '../vocabulary/vocabulary.module';
import { ApplicationFits } from './application-fits';
import { MatchIndexQueries } from './index.queries';
import { MatchIndexer } from './match-indexer';
import { Matcher } from './matcher';
import { MatchingController } from './matching.controller';
import { MatchingQueries } from './matching.queries';
import { Ranker } from './ranking/ranker';

@Module({
  imports: [ProfilesModule, VacanciesModule, PreferencesModule, ApplicationsModule, VocabularyModule],
  controllers: [MatchingController],
  providers: [MatchIndexQueries, MatchingQueries, MatchIndexer, Matcher, Ranker, ApplicationFits],
  exports: [Matcher, MatchIndexer, ApplicationFits, MatchingQueries, Ranker],
})
export class MatchingModule {}

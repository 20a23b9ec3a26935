import { Module } from '@nestjs/common';
import { JobsModule } from '../jobs/jobs.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { SearchIndexModule } from '../search-index/search-index.module';
import { SavedSearchesController } from './saved-searches.controller';
import { SavedSearchQueries } from './saved-searches.queries';
import { SavedSearchService } from './saved-searches.service';
import { SearchAlerts } from './search-alerts';

@Module({
  imports: [JobsModule, NotificationsModule, SearchIndexModule],
  controllers: [SavedSearchesController],
  providers: [SavedSearchQueries, SavedSearchService, SearchAlerts],
})
export class SavedSearchesModule {}

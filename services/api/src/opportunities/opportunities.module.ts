import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { SavesController } from './saves.controller';
import { TrackingQueries } from './tracking.queries';
import { TrackingService } from './tracking.service';

@Module({
  imports: [VacanciesModule, ApplicationsModule],
  controllers: [SavesController],
  providers: [TrackingQueries, TrackingService],
  exports: [TrackingService],
})
export class OpportunitiesModule {}

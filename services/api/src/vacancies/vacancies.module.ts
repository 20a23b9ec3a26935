import { Module } from '@nestjs/common';
import { OrganizationsModule } from '../organizations/organizations.module';
import { VacanciesController } from './vacancies.controller';
import { VacancyQueries } from './vacancies.queries';
import { VacancyService } from './vacancies.service';

@Module({
  imports: [OrganizationsModule],
  controllers: [VacanciesController],
  providers: [VacancyQueries, VacancyService],
  exports: [VacancyService],
})
export class VacanciesModule {}

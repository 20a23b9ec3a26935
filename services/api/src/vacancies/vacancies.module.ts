import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VacanciesController } from './vacancies.controller';
import { VacancyQueries } from './vacancies.queries';
import { VacancyService } from './vacancies.service';

@Module({
  imports: [ProfilesModule, MailModule, OrganizationsModule],
  controllers: [VacanciesController],
  providers: [VacancyQueries, VacancyService],
  exports: [VacancyService],
})
export class VacanciesModule {}

import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { OrganizationsModule } from '../organizations/organizations.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { VacancyImportController } from './vacancy-import.controller';
import { VacancyImportQueries } from './vacancy-import.queries';
import { VacancyImportService } from './vacancy-import.service';

@Module({
  imports: [MailModule, OrganizationsModule, VacanciesModule],
  controllers: [VacancyImportController],
  providers: [VacancyImportQueries, VacancyImportService],
})
export class VacancyImportModule {}

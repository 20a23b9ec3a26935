import { Module } from '@nestjs/common';
import { OrganizationsModule } from '../organizations/organizations.module';
import { VacanciesModule } from '../vacancies/vacancies.module';
import { EmployerPagesController } from './employer-pages.controller';
import { PageFrame } from './page-frame';
import { PublicPageQueries } from './public-pages.queries';
import { SitemapController } from './sitemap.controller';

@Module({
  imports: [OrganizationsModule, VacanciesModule],
  controllers: [EmployerPagesController, SitemapController],
  providers: [PageFrame, PublicPageQueries],
  exports: [PageFrame],
})
export class PublicPagesModule {}

import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { OrganizationsController } from './organizations.controller';
import { OrganizationQueries } from './organizations.queries';
import { OrganizationService } from './organizations.service';

@Module({
  imports: [MediaModule],
  controllers: [OrganizationsController],
  providers: [OrganizationQueries, OrganizationService],
  exports: [OrganizationService],
})
export class OrganizationsModule {}

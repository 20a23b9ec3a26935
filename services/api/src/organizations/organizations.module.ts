import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { OrganizationsController } from './organizations.controller';
import { OrganizationQueries } from './organizations.queries';
import { OrganizationService } from './organizations.service';
import { VerificationQueries } from './verification.queries';
import { VerificationService } from './verification.service';

@Module({
  imports: [MediaModule, NotificationsModule],
  controllers: [OrganizationsController],
  providers: [OrganizationQueries, OrganizationService, VerificationQueries, VerificationService],
  exports: [OrganizationService, VerificationService],
})
export class OrganizationsModule {}

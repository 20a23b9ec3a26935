import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { AddressConfirmation } from './address-confirmation';
import { MailDelivery } from './mail-delivery';
import { MailController } from './mail.controller';
import { MailQueries } from './mail.queries';
import { MailService } from './mail.service';

@Module({
  imports: [ProfilesModule, AccountsModule, NotificationsModule],
  controllers: [MailController],
  providers: [MailQueries, MailService, MailDelivery, AddressConfirmation],
  exports: [MailService, AddressConfirmation],
})
export class MailModule {}

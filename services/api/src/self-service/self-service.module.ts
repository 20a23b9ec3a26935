import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { MailModule } from '../mail/mail.module';
import { MediaModule } from '../media/media.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { AccountDeletion } from './account-deletion';
import { DataArchive } from './data-archive';
import { PasswordChanges } from './password-changes';
import { SelfServiceController } from './self-service.controller';

@Module({
  imports: [MediaModule, ProfilesModule, AccountsModule, MailModule],
  controllers: [SelfServiceController],
  providers: [PasswordChanges, AccountDeletion, DataArchive],
})
export class SelfServiceModule {}

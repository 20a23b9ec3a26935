import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { PreferencesController } from './preferences.controller';
import { PreferenceQueries } from './preferences.queries';
import { PreferenceService } from './preferences.service';

@Module({
  imports: [ProfilesModule, MailModule],
  controllers: [PreferencesController],
  providers: [PreferenceQueries, PreferenceService],
  exports: [PreferenceService],
})
export class PreferencesModule {}

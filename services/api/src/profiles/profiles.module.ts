import { Module } from '@nestjs/common';
import { MediaModule } from '../media/media.module';
import { EntriesController } from './entries.controller';
import { EntryQueries } from './entries.queries';
import { EntryService } from './entries.service';
import { FieldsController } from './fields.controller';
import { FieldQueries } from './fields.queries';
import { FieldService } from './fields.service';
import { MembersController } from './members.controller';
import { MemberQueries } from './members.queries';
import { MemberService } from './members.service';
import { ProfileHooks } from './profile-hooks';

@Module({
  imports: [MediaModule],
  controllers: [MembersController, FieldsController, EntriesController],
  providers: [
    MemberQueries,
    MemberService,
    FieldQueries,
    FieldService,
    EntryQueries,
    EntryService,
    ProfileHooks,
  ],
  exports: [MemberService, FieldService, EntryService, ProfileHooks],
})
export class ProfilesModule {}

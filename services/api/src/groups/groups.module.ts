import { Module } from '@nestjs/common';
import { ProfilesModule } from '../profiles/profiles.module';
import { GroupsController } from './groups.controller';
import { GroupQueries } from './groups.queries';
import { GroupService } from './groups.service';

@Module({
  imports: [ProfilesModule],
  controllers: [GroupsController],
  providers: [GroupQueries, GroupService],
  exports: [GroupService],
})
export class GroupsModule {}

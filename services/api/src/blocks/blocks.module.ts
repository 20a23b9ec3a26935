import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { BlocksController } from './blocks.controller';
import { BlockQueries } from './blocks.queries';
import { BlockService } from './blocks.service';

@Module({
  imports: [ProfilesModule, AccountsModule],
  controllers: [BlocksController],
  providers: [BlockQueries, BlockService],
  exports: [BlockService],
})
export class BlocksModule {}

import { Module } from '@nestjs/common';
import { OpportunitiesModule } from '../opportunities/opportunities.module';
import { TrackerFilesController } from './tracker-files.controller';
import { TrackerFileQueries } from './tracker-files.queries';
import { TrackerFileService } from './tracker-files.service';

@Module({
  imports: [OpportunitiesModule],
  controllers: [TrackerFilesController],
  providers: [TrackerFileQueries, TrackerFileService],
})
export class TrackerFilesModule {}

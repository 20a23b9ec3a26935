import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { MediaModule } from '../media/media.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { VocabularyModule } from '../vocabulary/vocabulary.module';
import { CvsController } from './cvs.controller';
import { CvQueries } from './cvs.queries';
import { CvService } from './cvs.service';
import { EntrySortingController } from './entry-sorting.controller';

@Module({
  imports: [MediaModule, ProfilesModule, ApplicationsModule, VocabularyModule],
  controllers: [CvsController, EntrySortingController],
  providers: [CvQueries, CvService],
  exports: [CvService],
})
export class CvsModule {}

import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../applications/applications.module';
import { MediaModule } from '../media/media.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { CvsController } from './cvs.controller';
import { CvQueries } from './cvs.queries';
import { CvService } from './cvs.service';

@Module({
  imports: [MediaModule, ProfilesModule, ApplicationsModule],
  controllers: [CvsController],
  providers: [CvQueries, CvService],
  exports: [CvService],
})
export class CvsModule {}

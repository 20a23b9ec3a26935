import { Module } from '@nestjs/common';
import { CvsModule } from '../cvs/cvs.module';
import { MediaModule } from '../media/media.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { CvExportController } from './cv-export.controller';
import { CvExportService } from './cv-export.service';

@Module({
  imports: [MediaModule, ProfilesModule, CvsModule],
  controllers: [CvExportController],
  providers: [CvExportService],
})
export class CvExportModule {}

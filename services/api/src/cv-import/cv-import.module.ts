import { Module } from '@nestjs/common';
import { ProfilesModule } from '../profiles/profiles.module';
import { CvImportController } from './cv-import.controller';
import { CvImportService } from './cv-import.service';

@Module({ imports: [ProfilesModule], controllers: [CvImportController], providers: [CvImportService] })
export class CvImportModule {}

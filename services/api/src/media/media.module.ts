import { Module } from '@nestjs/common';
import { FileCleanup } from './file-cleanup';
import { MediaController } from './media.controller';
import { MediaQueries } from './media.queries';
import { MediaService } from './media.service';
import { SignedLinks } from './signed-links';

@Module({
  controllers: [MediaController],
  providers: [FileCleanup, MediaQueries, MediaService, SignedLinks],
  exports: [FileCleanup, MediaService],
})
export class MediaModule {}

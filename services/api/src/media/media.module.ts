import { Module } from '@nestjs/common';
import { MediaController } from './media.controller';
import { MediaQueries } from './media.queries';
import { MediaService } from './media.service';
import { SignedLinks } from './signed-links';

@Module({
  controllers: [MediaController],
  providers: [MediaQueries, MediaService, SignedLinks],
  exports: [MediaService],
})
export class MediaModule {}

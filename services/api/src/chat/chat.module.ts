import { Module } from '@nestjs/common';
import { BlocksModule } from '../blocks/blocks.module';
import { MediaModule } from '../media/media.module';
import { NotificationsModule } from '../notifications/notifications.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { SocketModule } from '../socket/socket.module';
import { ChatController } from './chat.controller';
import { ChatQueries } from './chat.queries';
import { ChatService } from './chat.service';
import { ChatSocket } from './chat.socket';

@Module({
  imports: [MediaModule, ProfilesModule, NotificationsModule, BlocksModule, SocketModule],
  controllers: [ChatController],
  providers: [ChatQueries, ChatService, ChatSocket],
  exports: [ChatService],
})
export class ChatModule {}

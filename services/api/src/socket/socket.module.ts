import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module';
import { SocketServer } from './socket-server';

@Module({
  imports: [AccountsModule],
  providers: [SocketServer],
  exports: [SocketServer],
})
export class SocketModule {}

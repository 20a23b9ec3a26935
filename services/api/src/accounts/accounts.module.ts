import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { PassportModule } from '@nestjs/passport';
import { ProfilesModule } from '../profiles/profiles.module';
import { AccessGuard, BearerStrategy } from './access.guard';
import { AccountsController } from './accounts.controller';
import { AccountService } from './accounts.service';
import { PasswordService } from './passwords.service';
import { SessionQueries } from './sessions.queries';
import { SessionService } from './sessions.service';
import { Tokens } from './tokens';

@Module({
  imports: [PassportModule, ProfilesModule],
  controllers: [AccountsController],
  providers: [
    AccountService,
    BearerStrategy,
    PasswordService,
    SessionQueries,
    SessionService,
    Tokens,
    { provide: APP_GUARD, useClass: AccessGuard },
  ],
  exports: [AccountService, PasswordService, SessionService],
})
export class AccountsModule {}

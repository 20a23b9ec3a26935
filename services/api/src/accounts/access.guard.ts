import { type ExecutionContext, Injectable } from '@nestjs/common';
import { AuthGuard, PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { type Caller, routeOf } from '../platform/http/endpoint';
import { isPublicPage } from '../platform/http/public-page';
import { notSignedIn } from '../platform/http/refusals';
import { SessionService } from './sessions.service';
import { ACCESS_AUDIENCE, Tokens } from './tokens';

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(
    private readonly sessions: SessionService,
    tokens: Tokens,
  ) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // Its types omit KeyObject, which it passes on, and which halves the cost of a request.
      secretOrKey: tokens.key as unknown as Buffer,
      algorithms: ['HS256'],
      audience: ACCESS_AUDIENCE,
    });
  }

  /** A token is only as good as its session, so signing out takes effect at once. */
  async validate({ userId, sessionId }: Caller): Promise<Caller | undefined> {
    return (await this.sessions.isLive(sessionId)) ? { userId, sessionId } : undefined;
  }
}

/** Lets a request through only when it is signed in or its route is declared open to anyone. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  override handleRequest<User>(
    error: Error | null,
    caller: User | false,
    _: unknown,
    context: ExecutionContext,
  ): User {
    if (error) throw error;
    const handler = context.getHandler();
    if (!caller && routeOf(handler)?.access !== 'anyone' && !isPublicPage(handler)) throw notSignedIn();
    return (caller || undefined) as User;
  }
}

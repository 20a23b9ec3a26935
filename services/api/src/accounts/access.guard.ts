import { type ExecutionContext, Injectable } from '@nestjs/common';
import { AuthGuard, PassportStrategy } from '@nestjs/passport';
import { LRUCache } from 'lru-cache';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { type Caller, type EndpointRequest, routeOf } from '../platform/http/endpoint';
import { isPublicPage } from '../platform/http/public-page';
import { notSignedIn } from '../platform/http/refusals';
import { SessionService } from './sessions.service';
import { ACCESS_AUDIENCE, Tokens } from './tokens';

/** What an access token says. `exp` is in seconds. */
type Claim = Caller & { exp: number };

const REMEMBERED_CHARACTERS = 2_000_000;

@Injectable()
export class BearerStrategy extends PassportStrategy(Strategy) {
  constructor(tokens: Tokens) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // Its types omit KeyObject, which it passes on, and which halves the cost of a request.
      secretOrKey: tokens.key as unknown as Buffer,
      algorithms: ['HS256'],
      audience: ACCESS_AUDIENCE,
    });
  }

  validate(claim: Claim): Claim {
    return claim;
  }
}

/** Lets a request through only when it is signed in or its route is declared open to anyone. */
@Injectable()
export class AccessGuard extends AuthGuard('jwt') {
  // An app sends one token for minutes on end, and its signature need be checked only once.
  private readonly genuine = new LRUCache<string, Claim>({
    maxSize: REMEMBERED_CHARACTERS,
    sizeCalculation: (_, header) => header.length,
  });

  constructor(private readonly sessions: SessionService) {
    super();
  }

  override async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<EndpointRequest>();
    const claim = await this.claimOf(request, context);
    // A token is only as good as its session, so signing out takes effect at once.
    const isGood = claim && claim.exp * 1000 > Date.now() && (await this.sessions.isLive(claim.sessionId));
    request.user = isGood ? { userId: claim.userId, sessionId: claim.sessionId } : undefined;
    const handler = context.getHandler();
    if (!isGood && routeOf(handler)?.access !== 'anyone' && !isPublicPage(handler)) throw notSignedIn();
    return true;
  }

  /** Passport leaves this on the request as its user. */
  override handleRequest<User>(error: Error | null, claim: User | false): User {
    if (error) throw error;
    return (claim || undefined) as User;
  }

  private async claimOf(request: EndpointRequest, context: ExecutionContext): Promise<Claim | undefined> {
    const { authorization } = request.headers;
    if (!authorization) return undefined;
    if (!this.genuine.has(authorization)) {
      await super.canActivate(context);
      if (request.user) this.genuine.set(authorization, request.user as Claim);
    }
    return this.genuine.get(authorization);
  }
}

import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { type Duration, milliseconds } from 'date-fns';
import { forbidden } from './http/refusals';

/** What a kind of link is for. A token made for one purpose is refused for any other. */
export interface LinkPurpose<Claims> {
  name: string;
  lifetime: Duration;
  whenExpired: string;
  /** Never set: it only ties the purpose to the type of its claims. */
  claims?: Claims;
}

/** Signed, expiring tokens for links that must work without a session. */
@Injectable()
export class LinkTokens {
  constructor(private readonly jwt: JwtService) {}

  sign<Claims extends object>({ name, lifetime }: LinkPurpose<Claims>, claims: Claims): Promise<string> {
    return this.jwt.signAsync<object>(claims, { audience: name, expiresIn: milliseconds(lifetime) / 1000 });
  }

  read<Claims extends object>({ name, whenExpired }: LinkPurpose<Claims>, token: string): Promise<Claims> {
    return this.jwt.verifyAsync<Claims>(token, { audience: name }).catch(() => {
      throw forbidden(whenExpired);
    });
  }
}

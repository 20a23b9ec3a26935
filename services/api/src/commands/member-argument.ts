import type { INestApplicationContext } from '@nestjs/common';
import { emailAddress } from '@rung/shared/core';
import { OperatorError } from '../platform/operator-error';
import { MemberService } from '../profiles/members.service';
import type { MemberRow } from '../profiles/profiles.tables';

/** The member whom the operator named by their address. */
export async function memberNamed(services: INestApplicationContext, typed: unknown): Promise<MemberRow> {
  const member = await services.get(MemberService).byEmail(emailAddress.safeParse(typed).data ?? '');
  if (!member) throw new OperatorError(`No account has the address ${String(typed)}.`);
  return member;
}

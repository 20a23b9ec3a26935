import { Injectable } from '@nestjs/common';
import { Hook } from '../platform/hook';

@Injectable()
export class ProfileHooks {
  /** A member's details, fields or entries changed. */
  readonly changed = new Hook<{ userId: string }>();
  /** A field is about to be deleted; whatever should outlive it moves to the heir. */
  readonly fieldEnding = new Hook<{ userId: string; fieldId: string; heirId: string }>();
  /** An account is about to be deleted. Foreign keys remove its rows; listeners put counts and ownership right. */
  readonly leaving = new Hook<{ userId: string }>();
}

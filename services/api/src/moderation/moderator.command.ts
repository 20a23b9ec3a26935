import { memberNamed } from '../commands/member-argument';
import type { OperatorCommand } from '../commands/operator-command';
import { ModerationService } from './moderation.service';

export const moderatorCommand: OperatorCommand = {
  name: 'moderator',
  summary: 'Make a member a moderator, who answers reports and requests for the Verified mark',
  declare: (command) =>
    command.argument('<email>', "the member's address").option('--remove', 'take the role away'),
  async run({ args, options }, services, output) {
    const { id, displayName } = await memberNamed(services, args[0]);
    await services.get(ModerationService).setModerator(id, !options.remove);
    output.print(`${displayName} is ${options.remove ? 'no longer ' : ''}a moderator.`);
  },
};

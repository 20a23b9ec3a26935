import { memberNamed } from '../commands/member-argument';
import type { OperatorCommand } from '../commands/operator-command';
import { Settings } from '../platform/settings';
import { PasswordChanges } from './password-changes';

export const resetLinkCommand: OperatorCommand = {
  name: 'reset-link',
  summary: 'Print a link with which a member sets a new password; it works once, for an hour',
  declare: (command) => command.argument('<email>', "the member's address"),
  async run({ args }, services, output) {
    const { id } = await memberNamed(services, args[0]);
    output.print(services.get(Settings).publicUrl + (await services.get(PasswordChanges).resetPath(id)));
  },
};

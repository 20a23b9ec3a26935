import { recordId } from '@rung/shared/core';
import type { OperatorCommand } from '../commands/operator-command';
import { found } from '../platform/http/refusals';
import { VerificationService } from './verification.service';

export const verifyOrganizationCommand: OperatorCommand = {
  name: 'verify-organization',
  summary: 'Give an organization the Verified mark',
  declare: (command) => command.argument('<id>', "the last part of the address of the organization's page"),
  async run({ args }, services, output) {
    const id = found(recordId.safeParse(args[0]).data, 'organization');
    const { name } = await services.get(VerificationService).grant(id);
    output.print(`${name} is verified.`);
  },
};

import type { INestApplicationContext } from '@nestjs/common';
import { backupCommand } from '../backups/backup.command';
import { restoreCommand } from '../backups/restore.command';
import { importVocabularyCommand } from '../matching/import-vocabulary.command';
import { moderatorCommand } from '../moderation/moderator.command';
import { verifyOrganizationCommand } from '../organizations/verify-organization.command';
import { OperatorError } from '../platform/operator-error';
import { resetLinkCommand } from '../self-service/reset-link.command';
import { importVacanciesCommand } from '../vacancy-import/import-vacancies.command';
import type { Invocation, OperatorCommand, Output } from './operator-command';

export const OPERATOR_COMMANDS: OperatorCommand[] = [
  // One line a command, in the order of `rung --help`.
  importVacanciesCommand,
  verifyOrganizationCommand,
  importVocabularyCommand,
  moderatorCommand,
  resetLinkCommand,
  backupCommand,
  restoreCommand,
];

export function carryOut(
  invocation: Invocation,
  services: INestApplicationContext,
  output: Output,
): Promise<void> {
  const command = OPERATOR_COMMANDS.find(({ name }) => name === invocation.name);
  if (!command) throw new OperatorError(`The running server has no command ${invocation.name}. Restart it.`);
  return command.run(invocation, services, output);
}

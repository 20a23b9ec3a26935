import { Command } from 'commander';
import { OPERATOR_COMMANDS } from './commands/operator-commands';
import { runOperatorCommand } from './commands/run-operator-command';
import { serve } from './commands/serve';
import { isExplained } from './commands/operator-command';

const program = new Command('rung').description(
  'Rung, a professional network and job marketplace. Settings come from the environment: see docs/operating.md.',
);

program
  .command('serve')
  .description('Serve the API and the web app on one port')
  .option('--sample', 'fill an empty database with invented organizations, vacancies and members')
  .option('--memory', 'keep nothing: everything is gone when the server stops')
  .action(serve);

for (const operatorCommand of OPERATOR_COMMANDS) {
  const command = program.command(operatorCommand.name).description(operatorCommand.summary);
  operatorCommand.declare(command);
  command.action(() =>
    runOperatorCommand(operatorCommand, {
      name: operatorCommand.name,
      args: command.args,
      options: command.opts(),
      cwd: process.cwd(),
    }),
  );
}

try {
  await program.parseAsync();
} catch (error) {
  if (!isExplained(error)) throw error;
  program.error(`rung: ${error.message}`);
}

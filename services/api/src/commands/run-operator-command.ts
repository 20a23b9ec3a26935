import { createServer } from '../create-server';
import { OperatorError } from '../platform/operator-error';
import { Settings } from '../platform/settings';
import { sendCommand } from './control-channel';
import { lockDataFolder } from './data-lock';
import type { Invocation, OperatorCommand, Output } from './operator-command';

const terminal: Output = {
  print: (line) => console.log(line),
  progress(done, total) {
    const rewrites = process.stderr.isTTY && done < total;
    process.stderr.write(`${done} of ${total}${rewrites ? '\r' : '\n'}`);
  },
};

/** Carries a command out here, or hands it to the server that has the embedded database open. */
export async function runOperatorCommand(command: OperatorCommand, invocation: Invocation): Promise<void> {
  const settings = new Settings(process.env);
  if (!settings.databaseUrl && !lockDataFolder(settings.dataDir)) {
    if (command.needsServerStopped)
      throw new OperatorError(`Stop the server that is using ${settings.dataDir} first.`);
    return sendCommand(settings.dataDir, invocation, terminal);
  }
  const services = await createServer(settings);
  try {
    await command.run(invocation, services, terminal);
  } finally {
    await services.close();
  }
}

import { createServer } from '../create-server';
import { Settings } from '../platform/settings';
import { sendCommand } from './control-channel';
import { lockDataFolder } from './data-lock';
import type { Invocation, Output } from './operator-command';
import { carryOut } from './operator-commands';

const terminal: Output = {
  print: (line) => console.log(line),
  progress(done, total) {
    const rewrites = process.stderr.isTTY && done < total;
    process.stderr.write(`${done} of ${total}${rewrites ? '\r' : '\n'}`);
  },
};

/** Carries a command out here, or hands it to the server that has the embedded database open. */
export async function runOperatorCommand(invocation: Invocation): Promise<void> {
  const settings = new Settings(process.env);
  if (!settings.databaseUrl && !lockDataFolder(settings.dataDir)) {
    return sendCommand(settings.dataDir, invocation, terminal);
  }
  const services = await createServer(settings);
  try {
    await carryOut(invocation, services, terminal);
  } finally {
    await services.close();
  }
}

const { spawn } = require('node:child_process');
const path = require('node:path');

/** Starts the built server in memory, for every test file to share. */
module.exports = async () => {
  const server = spawn(
    process.execPath,
    [path.join(__dirname, '../../../../bin/rung.js'), 'serve', '--memory'],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        PORT: process.env.APP_TEST_PORT ?? '3912',
        RATE_LIMITS: 'off',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  globalThis.rungServer = server;
  process.env.EXPO_PUBLIC_SERVER_URL = await new Promise((resolve, reject) => {
    server.stdout.on('data', (output) => {
      const [, address] = /running at (\S+)/.exec(output) ?? [];
      if (address) resolve(address);
    });
    server.on('exit', () => reject(new Error('The server did not start. Run `npm run build` first.')));
  });
};

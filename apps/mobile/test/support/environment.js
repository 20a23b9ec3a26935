const PhoneEnvironment = require(require('jest-expo/ios/jest-preset').testEnvironment);
const { Database } = require('node-sqlite3-wasm');
const NodeSocket = require('ws');

// Node throws an error event that nothing listens to, where a phone lets it pass.
class WebSocket extends NodeSocket {
  constructor(url) {
    super(url);
    this.on('error', () => undefined);
  }
}

// Compiling a screen blocks a test for long enough that the server closes an idle connection under it.
const fetchOnce = (url, init) => fetch(url, { ...init, headers: { ...init?.headers, Connection: 'close' } });

/** Keeps hold of a real network and a real SQLite, since the presets replace both with mocks. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.real = { fetch: fetchOnce, FormData, Blob, Response, AbortController, WebSocket, Database };
  }
};

module.exports = () => void globalThis.rungServer.kill();

const { startDevServer } = require('../processes/server-process');

/** Starts the one API server of a Jest run. Tests stay independent by signing up their own host. */
module.exports = async function startTestServer() {
  globalThis.testServer = await startDevServer(['--in-memory', '--no-seed']);
  process.env.TEST_SERVER_URL = globalThis.testServer.url;
};

module.exports = async function stopTestServer() {
  await globalThis.testServer.stop();
};

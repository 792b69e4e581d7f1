const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Loading the app blocks the event loop for longer than the server's keep-alive timeout, after
 * which a pooled connection would fail its next request.
 */
function fetchWithoutKeepAlive(input, init = {}) {
  const headers = new Headers(init.headers ?? input.headers);
  headers.set('Connection', 'close');
  return fetch(input, { ...init, headers });
}

module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  timers = [];

  constructor(config, context) {
    super(config, context);
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
    // jest-expo replaces the Fetch API with stubs, and native-setup.js restores it from here.
    this.global.nodeFetchApi = {
      fetch: fetchWithoutKeepAlive,
      AbortController,
      AbortSignal,
      Blob,
      FormData,
      Headers,
      ReadableStream,
      Request,
      Response,
    };
  }

  /** A timer that outlives its file, such as a flash message's, would fail the next file's test. */
  teardown() {
    this.timers.forEach((timer) => clearTimeout(timer));
    return super.teardown();
  }
};

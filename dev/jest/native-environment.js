const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Hands Node's Fetch API to native-setup.js, because jest-expo replaces it with stubs. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetchApi = {
      fetch,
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
};

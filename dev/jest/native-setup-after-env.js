/* global jest */
const { configure } = require('@testing-library/react-native');

// Screens wait for a real server, on a machine that runs other tests too.
configure({ asyncUtilTimeout: 15_000 });

// A test that passes only on its retry still prints its first error.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

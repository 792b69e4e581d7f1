const { configure } = require('@testing-library/react-native');

// Screens wait for a real server, on a machine that runs other tests too.
configure({ asyncUtilTimeout: 15_000 });

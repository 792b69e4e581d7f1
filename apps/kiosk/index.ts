import { registerRootComponent } from 'expo';

import { getDeviceName } from './lib/device-name';
import { trackIdleness } from './lib/idle';
import { watchReleases } from './lib/release-updates';
import { runKiosk } from './lib/run-kiosk';
import { keepScreenAwake } from './lib/wake-lock';
import { Root } from './root';

// The API is on the host that served the page, and on the same port unless the build names one.
const apiUrl = new URL(location.origin);
apiUrl.port = process.env.EXPO_PUBLIC_API_PORT ?? apiUrl.port;

trackIdleness();
keepScreenAwake();
watchReleases();
void runKiosk(apiUrl.origin, getDeviceName(navigator.userAgent));
registerRootComponent(Root);

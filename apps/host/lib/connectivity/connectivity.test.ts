import { createConnectivity } from './connectivity';

function setUpConnectivity() {
  const server = { isUp: false };
  const sendProbe = jest.fn(async () => {
    connectivity.reportReachability(server.isUp);
    if (!server.isUp) throw new Error('unreachable');
  });
  const connectivity = createConnectivity(sendProbe);
  const stop = connectivity.start();
  return { server, sendProbe, connectivity, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends no probe while online', async () => {
  const { sendProbe } = setUpConnectivity();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

test('stays offline while the network is back but the server does not answer', async () => {
  const { connectivity } = setUpConnectivity();
  connectivity.reportReachability(false);

  connectivity.probeNow();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectivity.store.getState().isOnline).toBe(false);
});

test('recovers by itself within 15 s of the end of a long outage', async () => {
  const { server, connectivity } = setUpConnectivity();
  connectivity.reportReachability(false);
  await jest.advanceTimersByTimeAsync(3_600_000);

  server.isUp = true;
  await jest.advanceTimersByTimeAsync(15_000);

  expect(connectivity.store.getState().isOnline).toBe(true);
});

test('backs off when every request but the probe fails', async () => {
  const { server, sendProbe, connectivity } = setUpConnectivity();
  server.isUp = true;

  for (let second = 0; second < 60; second += 1) {
    connectivity.reportReachability(false);
    await jest.advanceTimersByTimeAsync(1_000);
  }

  expect(sendProbe.mock.calls.length).toBeLessThan(12);
});

test('stops probing when it is stopped', async () => {
  const { sendProbe, connectivity, stop } = setUpConnectivity();
  connectivity.reportReachability(false);

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendProbe).not.toHaveBeenCalled();
});

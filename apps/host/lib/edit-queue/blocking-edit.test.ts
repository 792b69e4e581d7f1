import { buildErrorResponse, type Interceptor } from '@/test-support/test-network';

import { selectBlockingEdit } from './sync-status';
import { freezeTimers, setUpPhone } from './test-support/queue-fixture';

const FAILING_BODY = 'The server fails on this text.';

const respondWithServerError = async () => buildErrorResponse(500, 'internal_error');
const respondWithProxyPage = async () => new Response('<h1>Forbidden</h1>', { status: 403 });

/** Queues an edit whose requests go to `interceptor`, and then a valid edit. */
async function setUpFailingEdit(interceptor: Interceptor) {
  const fixture = await setUpPhone();
  const { phone, editCheckout } = fixture;
  phone.network.intercept(async (request, forward) =>
    (await request.text()).includes(FAILING_BODY) ? interceptor(request, forward) : forward(),
  );
  freezeTimers();
  await editCheckout({ body: FAILING_BODY });
  await editCheckout({ title: 'Leaving' });
  return fixture;
}

async function sendUntilFailureCount(phone, expectedCount) {
  await phone.waitUntilSendFails();
  for (let count = 2; count <= expectedCount; count += 1) {
    await phone.editQueue.sendNow();
    await phone.waitForQueue(({ failureCount }) => failureCount === count);
  }
}

function getBlockingEdit(phone) {
  return selectBlockingEdit(phone.editQueue.store.getState());
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['a 5xx', respondWithServerError],
  ["a proxy's error page", respondWithProxyPage],
])('an edit that always gets %s', (_name, interceptor) => {
  test('stays waiting, and so does the later edit', async () => {
    const { phone, property } = await setUpFailingEdit(interceptor);

    await sendUntilFailureCount(phone, 10);

    expect(phone.edits).toMatchObject([{ rejection: null }, { rejection: null }]);
    expect(await property.getSection('checkout')).toMatchObject({ title: '' });
  });

  test('is reported as blocking after three failures', async () => {
    const { phone } = await setUpFailingEdit(interceptor);

    await sendUntilFailureCount(phone, 3);

    expect(getBlockingEdit(phone)).toMatchObject({ edit: { values: { body: FAILING_BODY } } });
  });
});

test('an edit is not reported as blocking after two failures', async () => {
  const { phone } = await setUpFailingEdit(respondWithServerError);

  await sendUntilFailureCount(phone, 2);

  expect(getBlockingEdit(phone)).toBeUndefined();
});

test('discarding the blocking edit sends the later edit', async () => {
  const { phone, property } = await setUpFailingEdit(respondWithServerError);
  await sendUntilFailureCount(phone, 3);

  await phone.editQueue.discardEdit(phone.edits[0].id);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ title: 'Leaving', body: '' });
});

test("discarding the edit in flight sends the later edit before the request's timeout", async () => {
  const { phone, property } = await setUpFailingEdit(() => new Promise(() => {}));

  await phone.editQueue.discardEdit(phone.edits[0].id);
  await phone.waitUntilSent();

  expect(await property.getSection('checkout')).toMatchObject({ title: 'Leaving', body: '' });
});

test("the later edit does not inherit a discarded edit's failureCount", async () => {
  const { phone } = await setUpFailingEdit(respondWithServerError);
  await sendUntilFailureCount(phone, 3);
  const laterEditId = phone.edits[1].id;
  phone.network.intercept(respondWithServerError);

  await phone.editQueue.discardEdit(phone.edits[0].id);
  await phone.waitForQueue(({ failedEditId }) => failedEditId === laterEditId);

  expect(phone.editQueue.store.getState().failureCount).toBe(1);
});

/** `QUEUE_TEST_EDIT_COUNT=10000` makes a long run, and `QUEUE_TEST_SEED` another sequence. */
import * as fc from 'fast-check';

import { HeadlessPhone } from '@/test-support/headless-phone';
import { buildErrorResponse, loseResponse, signUpHost } from '@/test-support/test-network';

import { isWaiting } from './edit';
import { EditScript, editStep, invalidEditStep } from './test-support/random-edits';

const EDITS_PER_RUN = 50;
const EDIT_COUNT = Number(process.env.QUEUE_TEST_EDIT_COUNT ?? 100);
const SEED = Number(process.env.QUEUE_TEST_SEED ?? 1);
const TIMEOUT_PER_EDIT_MS = 1_000;

const FAULTS = {
  dropRequest: () => Promise.reject(new TypeError('Network request failed')),
  loseResponse,
  serverError: async () => buildErrorResponse(500, 'internal_error'),
  async proxyErrorAfterCommit(_request, forward) {
    await (await forward()).arrayBuffer();
    return new Response('Bad Gateway', { status: 502 });
  },
  unauthorized: async () => buildErrorResponse(401, 'invalid_token'),
  async killAfterCommit(_request, forward, phone) {
    const response = await forward();
    phone.kill();
    return response;
  },
};

const faultyStep = fc.record({
  step: fc.oneof({ arbitrary: editStep, weight: 15 }, { arbitrary: invalidEditStep, weight: 1 }),
  fault: fc.oneof(
    { arbitrary: fc.constant(null), weight: 2 },
    { arbitrary: fc.constantFrom(...Object.keys(FAULTS)), weight: 1 },
  ),
  nextAction: fc.constantFrom(
    'continue',
    'continue',
    'continue',
    'continue',
    'waitUntilSent',
    'kill',
  ),
});

/** Does what the host would: reopens the app, signs in again, and taps Send now. */
async function recoverPhone(phone, host) {
  if (!phone.isRunning) {
    await phone.restart(host);
  } else if (phone.services.session.store.getState().status === 'expired') {
    await phone.services.session.signIn(host.credentials);
  }
  await phone.editQueue.sendNow();
}

async function waitUntilSent(phone, host) {
  while (!phone.isRunning || phone.edits.some(isWaiting)) {
    await recoverPhone(phone, host);
    await phone.waitForQueue(({ sendingEditId }) => sendingEditId === null);
  }
}

/** Runs `steps` against a new property, and returns the state in which the server ends. */
async function runSteps(phone, host, steps) {
  const property = await host.createProperty();
  const script = new EditScript(await property.getGuide());
  const { host: account, token } = phone.services.session.store.getState();
  const pendingFaults = [];
  phone.network.intercept(async (request, forward) => {
    // Hashing the password at each of the many sign-ins would take most of the test's time.
    if (request.url.endsWith('/sign-in')) return Response.json({ host: account, token });
    const fault = request.method !== 'GET' && pendingFaults.shift();
    return fault ? FAULTS[fault](request, forward, phone) : forward();
  });

  for (const { step, fault, nextAction } of steps) {
    await recoverPhone(phone, host);
    pendingFaults.push(...(fault ? [fault] : []));
    await script.enqueueStep(phone, step);
    if (nextAction === 'kill') phone.kill();
    if (nextAction === 'waitUntilSent') await waitUntilSent(phone, host);
  }
  await waitUntilSent(phone, host);

  const guide = script.normalizeGuide(await property.getGuide());
  const duplicateCount = phone.edits.filter(
    ({ rejection }) => rejection.code === 'duplicate_id',
  ).length;
  pendingFaults.length = 0;
  await phone.services.properties.deleteProperty(property.id);
  return { guide, duplicateCount };
}

test(
  'the server ends in the same state with faults as without',
  async () => {
    const host = await signUpHost();
    const phone = await HeadlessPhone.signIn(host);

    const invariant = fc.asyncProperty(
      fc.array(faultyStep, { minLength: EDITS_PER_RUN, maxLength: EDITS_PER_RUN }),
      async (steps) => {
        const expected = await runSteps(
          phone,
          host,
          steps.map(({ step }) => ({ step })),
        );

        expect(await runSteps(phone, host, steps)).toEqual(expected);
      },
    );

    await fc.assert(invariant, {
      seed: SEED,
      numRuns: Math.ceil(EDIT_COUNT / EDITS_PER_RUN),
      endOnFailure: true,
    });
  },
  EDIT_COUNT * TIMEOUT_PER_EDIT_MS,
);

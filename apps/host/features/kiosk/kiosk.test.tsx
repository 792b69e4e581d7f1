import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { cancelDialog } from '@/test-support/cancel-dialog';
import { pressButton } from '@/test-support/press-button';
import { renderApp, signUpHost } from '@/test-support/render-app';
import { APP_API_URL, buildErrorResponse, SERVER_URL } from '@/test-support/test-network';

import { issuePairCode, sendControlRequest, type PropertyDriver } from '../../../../dev/api-driver';

let property: PropertyDriver;

beforeEach(async () => {
  property = await (await signUpHost()).createProperty();
});

function openKiosk() {
  return renderApp({ host: property.host, route: `/properties/${property.id}/kiosk` });
}

async function submitCode(code: string) {
  fireEvent.changeText(await screen.findByLabelText('Pair code'), code);
  await pressButton('Pair TV');
}

describe('pairing', () => {
  test('names the address to open on the TV', async () => {
    await openKiosk();

    expect(await screen.findByText(`${APP_API_URL}/tv`)).toBeOnTheScreen();
  });

  test('shows the kiosk after a code pasted in lower case with a space', async () => {
    const { pairCode } = await issuePairCode(SERVER_URL, 'Bedroom TV');
    await openKiosk();

    await submitCode(`${pairCode.slice(0, 3)} ${pairCode.slice(3)}`.toLowerCase());

    expect(await screen.findByRole('heading', { name: 'Bedroom TV' })).toBeOnTheScreen();
  });

  test('sends no request for an incomplete code', async () => {
    const app = await openKiosk();

    await submitCode('K7M');

    expect(await screen.findByText('Enter all 6 characters.')).toBeOnTheScreen();
    expect(app.network.requests).not.toContainEqual(expect.stringMatching(/^PUT/));
  });

  test('reports an unknown code', async () => {
    await openKiosk();

    await submitCode('000000');

    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  test('reports an expired code', async () => {
    const { pairCode } = await issuePairCode(SERVER_URL);
    await sendControlRequest(SERVER_URL, 'POST', `/dev/pair-codes/${pairCode}/age`, {
      seconds: 601,
    });
    await openKiosk();

    await submitCode(pairCode);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
  });

  test('clears a refused code together with its error', async () => {
    await openKiosk();
    await submitCode('000000');

    await pressButton('Clear code');

    expect(screen.getByLabelText('Pair code')).toHaveDisplayValue('');
    expect(screen.queryByText('Code not found')).toBeNull();
  });

  test('says how long to wait after too many attempts', async () => {
    const app = await openKiosk();
    const response = buildErrorResponse(429, 'rate_limited', { headers: { 'Retry-After': '240' } });
    app.network.intercept(async (request, forward) =>
      request.method === 'PUT' ? response : forward(),
    );

    await submitCode('K7MP4X');

    expect(await screen.findByText(/Try again in 4 minutes/)).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await openKiosk();
    await screen.findByLabelText('Pair code');

    app.setOnline(false);

    expect(await screen.findByText('Pairing needs an internet connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair TV' })).toBeDisabled();
  });
});

describe('a paired kiosk', () => {
  beforeEach(() => property.pairSimulatedKiosk());

  test('is Offline when it was last seen more than 2 minutes ago', async () => {
    await property.setKioskLastSeen(150);

    await openKiosk();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('2 minutes ago')).toBeOnTheScreen();
  });

  test('is unpaired after a confirmation', async () => {
    await openKiosk();
    await pressButton('Unpair');
    await screen.findByText('Unpair this TV?');

    await userEvent.press(screen.getAllByRole('button', { name: 'Unpair' }).at(-1)!);

    expect(await screen.findByLabelText('Pair code')).toBeOnTheScreen();
    expect((await property.getGuide()).kiosk).toBeNull();
  });

  test('stays paired when the confirmation is cancelled', async () => {
    const { network } = await openKiosk();
    await pressButton('Unpair');

    await cancelDialog();

    expect(network.requests).not.toContainEqual(expect.stringMatching(/^DELETE/));
    expect((await property.getGuide()).kiosk).not.toBeNull();
  });

  test('is replaced by pairing a different TV', async () => {
    const { pairCode } = await issuePairCode(SERVER_URL, 'Bedroom TV');
    await openKiosk();
    await pressButton('Pair a different TV');

    await submitCode(pairCode);

    expect(await screen.findByRole('heading', { name: 'Bedroom TV' })).toBeOnTheScreen();
  });
});

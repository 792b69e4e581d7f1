import { issuePairCode, sendControlRequest } from '../dev/api-driver';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a code older than 10 minutes shows "Code expired"', async ({
  phone,
  property,
  server,
  tv,
}) => {
  await tv.launch();
  const pairCode = await tv.readPairCode();
  await sendControlRequest(server.url, 'POST', `/dev/pair-codes/${pairCode}/age`, { seconds: 601 });
  await phone.openProperty(property);

  await phone.tap('Kiosk');
  await phone.getField('Pair code').fill(pairCode);
  await phone.tap('Pair TV');

  await expect(phone.page.getByRole('alert')).toContainText('Code expired');
});

test('a code typed in lower case with a hyphen pairs', async ({ phone, property, server }) => {
  const { pairCode } = await issuePairCode(server.url, 'Bedroom TV');
  const typedCode = `${pairCode.slice(0, 3)}-${pairCode.slice(3)}`.toLowerCase();
  await phone.openProperty(property);

  await phone.tap('Kiosk');
  await phone.getField('Pair code').pressSequentially(typedCode);
  await phone.getField('Pair code').press('Enter');

  await expect(phone.page.getByRole('heading', { name: 'Bedroom TV' })).toBeVisible();
});

test('unpairing returns the TV to its pairing screen', async ({ phone, property, tv }) => {
  await tv.pairWith(property);
  await phone.openProperty(property);

  await phone.tap('Kiosk');
  await phone.tap('Unpair');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Unpair' }).click();

  await expect(phone.getField('Pair code')).toBeVisible();
  await expect(tv.pairCode).toBeVisible();
});

test('pairing a different TV unpairs the first', async ({ phone, property, server, tv }) => {
  await tv.pairWith(property);
  const { pairCode } = await issuePairCode(server.url, 'Bedroom TV');
  await phone.openProperty(property);

  await phone.tap('Kiosk');
  await phone.tap('Pair a different TV');
  await phone.getField('Pair code').fill(pairCode);
  await phone.tap('Pair TV');

  await expect(phone.page.getByRole('heading', { name: 'Bedroom TV' })).toBeVisible();
  await expect(tv.pairCode).toBeVisible();
});

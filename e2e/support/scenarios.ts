import { expect, type Route } from '@playwright/test';
import type { ErrorCode } from '@porchlight/api-client';

import type { Phone } from './phone';

/** 80 characters, the limit. */
export const LONGEST_PROPERTY_NAME =
  'Ferienwohnung Alpenglühen mit Panoramadachterrasse am Zugspitzwanderweg Nummer 7';

interface Refusal {
  status: number;
  code: ErrorCode;
  retryAfterSeconds?: number;
}

/** Delays the phone's matching requests until the returned function is called. */
export async function holdRequests(
  { page }: Phone,
  method: string,
  urlPattern: string,
): Promise<() => void> {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(urlPattern, async (route) => {
    if (route.request().method() === method) await released;
    await route.fallback();
  });
  return release;
}

/** Answers the phone's matching requests with an API error until the returned function is called. */
export async function refuseRequests(
  { page }: Phone,
  method: string,
  urlPattern: string,
  { status, code, retryAfterSeconds }: Refusal,
): Promise<() => Promise<void>> {
  const headers = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Expose-Headers': 'Retry-After',
    ...(retryAfterSeconds && { 'Retry-After': String(retryAfterSeconds) }),
  };
  const refuse = (route: Route) =>
    route.request().method() === method
      ? route.fulfill({ status, headers, json: { code, message: code, fieldErrors: [] } })
      : route.fallback();
  await page.route(urlPattern, refuse);
  return () => page.unroute(urlPattern, refuse);
}

/** Opens the date-time field whose name starts with `label`, and confirms `wallClock` in it. */
export async function pickDateTime(phone: Phone, label: string, wallClock: string): Promise<void> {
  const [date, time] = wallClock.split('T');
  await phone.tap(label);
  const dialog = phone.page.getByRole('dialog');
  await dialog.getByLabel('Date', { exact: true }).fill(date);
  await dialog.getByLabel('Time', { exact: true }).fill(time);
  await dialog.getByRole('button', { name: 'Done' }).click();
  await expect(dialog).toBeHidden();
}

/** Repeats `text` up to exactly `length` characters, for the longest content that a field allows. */
export function repeatToLength(text: string, length: number) {
  return text.repeat(Math.ceil(length / text.length)).slice(0, length);
}

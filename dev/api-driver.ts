import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  createApiClient,
  unwrapData,
  type ApiClient,
  type HostGuide,
  type Language,
  type OccasionCreate,
  type PairCode,
  type PhotoRole,
  type PlaceCreate,
  type PropertyCreate,
  type Section,
  type SectionCreate,
  type SectionKind,
  type SectionUpdate,
  type TranslationUpdate,
} from '@porchlight/api-client';

import { SERVER_DIRECTORY } from './processes/server-process';

export interface Credentials {
  email: string;
  password: string;
}

interface ResetMail {
  code: string;
  language: string;
}

export const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@example.com',
  password: 'porchlight-demo',
};

const LAGOS = { lat: 37.1028, lng: -8.673 };
const MAIL_TIMEOUT_MS = 10_000;
const HOUR_MS = 60 * 60 * 1000;

export function createCredentials(): Credentials {
  return { email: `host-${randomUUID().slice(0, 8)}@example.com`, password: 'correct-horse-9' };
}

export function getSamplePicturePath(name: string): string {
  return path.join(SERVER_DIRECTORY, 'dev/pictures', `${name}.jpg`);
}

/** Calls one of the dev server's control routes, such as `PUT /dev/translator`. */
export async function sendControlRequest(
  serverUrl: string,
  method: 'POST' | 'PUT',
  route: string,
  body: object,
): Promise<void> {
  const response = await fetch(serverUrl + route, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${route} answered with status ${response.status}`);
}

/** Requests a pair code, as a kiosk does when it starts. */
export function issuePairCode(serverUrl: string, deviceName = 'Living room TV'): Promise<PairCode> {
  const api = createApiClient({ baseUrl: serverUrl });
  return unwrapData(api.POST('/v1/kiosk/pair-codes', { body: { deviceName } }));
}

/** Acts as a host through the HTTP API, to arrange data for tests and benchmarks. */
export class HostDriver {
  readonly api: ApiClient;

  private constructor(
    readonly serverUrl: string,
    readonly credentials: Credentials,
    readonly token: string,
  ) {
    this.api = createApiClient({ baseUrl: serverUrl, getToken: () => token });
  }

  static async signUp(serverUrl: string, credentials = createCredentials()): Promise<HostDriver> {
    const api = createApiClient({ baseUrl: serverUrl });
    const { token } = await unwrapData(api.POST('/v1/auth/sign-up', { body: credentials }));
    return new HostDriver(serverUrl, credentials, token);
  }

  static async signIn(serverUrl: string, credentials: Credentials): Promise<HostDriver> {
    const api = createApiClient({ baseUrl: serverUrl });
    const { token } = await unwrapData(api.POST('/v1/auth/sign-in', { body: credentials }));
    return new HostDriver(serverUrl, credentials, token);
  }

  /** Returns this host's newest reset mail. The server sends it only after it has responded. */
  async waitForResetMail(): Promise<ResetMail> {
    const query = new URLSearchParams({ email: this.credentials.email });
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const response = await fetch(`${this.serverUrl}/dev/mail?${query}`, { signal });
      const mail = ((await response.json()) as ResetMail[]).at(-1);
      if (mail) return mail;
    }
  }

  /** Ends every session of this host, this driver's too, by a reset to the same password. */
  async revokeSessions(): Promise<void> {
    await this.api.POST('/v1/auth/password-reset', { body: { email: this.credentials.email } });
    const { code } = await this.waitForResetMail();
    await this.api.POST('/v1/auth/password-reset/confirm', { body: { ...this.credentials, code } });
  }

  async createProperty(values: Partial<PropertyCreate> = {}): Promise<PropertyDriver> {
    const body: PropertyCreate = {
      id: randomUUID(),
      name: 'Casa Azul',
      city: 'Lagos',
      country: 'Portugal',
      ...LAGOS,
      timeZone: 'Europe/Lisbon',
      sourceLang: 'en',
      ...values,
    };
    await this.api.POST('/v1/properties', { body });
    return new PropertyDriver(this, body.id, body.name);
  }

  async findProperty(name: string): Promise<PropertyDriver> {
    const summaries = await unwrapData(this.api.GET('/v1/properties'));
    const summary = summaries.find((candidate) => candidate.name === name);
    if (!summary) throw new Error(`The host has no property with name "${name}"`);
    return new PropertyDriver(this, summary.id, name);
  }
}

/** Reads and edits one property. The `create` methods return the new item's id. */
export class PropertyDriver {
  /** The path parameters of this property's routes. */
  readonly params: { path: { propertyId: string } };
  private readonly api: ApiClient;

  constructor(
    readonly host: HostDriver,
    readonly id: string,
    readonly name: string,
  ) {
    this.api = host.api;
    this.params = { path: { propertyId: id } };
  }

  getGuide(): Promise<HostGuide> {
    return unwrapData(this.api.GET('/v1/properties/{propertyId}', { params: this.params }));
  }

  async getSection(kind: SectionKind): Promise<Section> {
    const section = (await this.getGuide()).sections.find((candidate) => candidate.kind === kind);
    if (!section) throw new Error(`The property has no section of kind "${kind}"`);
    return section;
  }

  async updateSection(kind: SectionKind, body: SectionUpdate): Promise<HostGuide> {
    const { id: sectionId } = await this.getSection(kind);
    return unwrapData(
      this.api.PATCH('/v1/properties/{propertyId}/sections/{sectionId}', {
        params: { path: { propertyId: this.id, sectionId } },
        body,
      }),
    );
  }

  async createSection(values: Partial<SectionCreate> = {}): Promise<string> {
    const body: SectionCreate = { id: randomUUID(), title: 'Parking', ...values };
    await this.api.POST('/v1/properties/{propertyId}/sections', { params: this.params, body });
    return body.id;
  }

  async setTranslation(entityId: string, lang: Language, body: TranslationUpdate): Promise<void> {
    await this.api.PUT('/v1/properties/{propertyId}/translations/{entityId}/{lang}', {
      params: { path: { propertyId: this.id, entityId, lang } },
      body,
    });
  }

  async createPlace(values: Partial<PlaceCreate> = {}): Promise<string> {
    const body: PlaceCreate = {
      id: randomUUID(),
      name: 'Secret cove',
      category: 'hidden_gem',
      ...LAGOS,
      ...values,
    };
    await this.api.POST('/v1/properties/{propertyId}/places', { params: this.params, body });
    return body.id;
  }

  /** By default the occasion is active for an hour on either side of now. */
  async createOccasion(values: Partial<OccasionCreate> = {}): Promise<string> {
    const body: OccasionCreate = {
      id: randomUUID(),
      type: 'birthday',
      title: 'Happy birthday!',
      startAt: new Date(Date.now() - HOUR_MS).toISOString(),
      endAt: new Date(Date.now() + HOUR_MS).toISOString(),
      ...values,
    };
    await this.api.POST('/v1/properties/{propertyId}/occasions', { params: this.params, body });
    return body.id;
  }

  /** Uploads a sample picture, named as in server/dev/pictures. */
  async createPhoto(
    values: { picture?: string; caption?: string; role?: PhotoRole } = {},
  ): Promise<string> {
    const { picture = 'kitchen', caption = '', role = 'none' } = values;
    const data = await readFile(getSamplePicturePath(picture), 'base64');
    const body = { id: randomUUID(), data, caption, role };
    const form = new FormData();
    Object.entries(body).forEach(([name, value]) => form.append(name, value));
    await this.api.POST('/v1/properties/{propertyId}/photos', {
      params: this.params,
      body,
      bodySerializer: () => form,
    });
    return body.id;
  }

  async pairKiosk(pairCode: string): Promise<void> {
    await this.api.PUT('/v1/properties/{propertyId}/kiosk', {
      params: this.params,
      body: { pairCode },
    });
  }

  /** Pairs a kiosk that exists only as API calls, and returns its device token. */
  async pairSimulatedKiosk(deviceName = 'Living room TV'): Promise<string> {
    const api = createApiClient({ baseUrl: this.host.serverUrl });
    const { pairCode, pairingSecret } = await issuePairCode(this.host.serverUrl, deviceName);
    await this.pairKiosk(pairCode);
    const { deviceToken } = await unwrapData(
      api.POST('/v1/kiosk/token', { body: { pairingSecret } }),
    );
    return deviceToken;
  }

  /** Sends the heartbeat with which a simulated kiosk reports the current `contentVersion`. */
  async reportKioskSynced(deviceToken: string): Promise<void> {
    const api = createApiClient({ baseUrl: this.host.serverUrl, getToken: () => deviceToken });
    const { property } = await this.getGuide();
    await api.POST('/v1/kiosk/heartbeat', { body: { appliedVersion: property.contentVersion } });
  }

  setKioskLastSeen(secondsAgo: number): Promise<void> {
    const route = `/dev/properties/${this.id}/kiosk/last-seen`;
    return sendControlRequest(this.host.serverUrl, 'PUT', route, { secondsAgo });
  }
}

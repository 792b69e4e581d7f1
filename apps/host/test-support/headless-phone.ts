import type { HostGuide } from '@porchlight/api-client';
import { randomUUID } from 'node:crypto';

import type { HostDriver } from '../../../dev/api-driver';
import { applyPendingEdits } from '../lib/edit-queue/apply-pending-edits';
import { isWaiting } from '../lib/edit-queue/edit';
import type { EditQueueState } from '../lib/edit-queue/edit-store';
import { createServices, type Services } from '../lib/services/create-services';
import { MemoryPhotoStorage, MemoryStorage } from './memory-storage';
import { APP_API_URL, TestNetwork } from './test-network';

const phones = new Set<HeadlessPhone>();

afterEach(() => {
  for (const phone of phones) {
    phone.kill();
    phone.network.setConnected(false);
  }
  phones.clear();
});

/** The app's data layer without screens. Its storage and network outlive a restart. */
export class HeadlessPhone {
  readonly storage = new MemoryStorage();
  readonly photoStorage = new MemoryPhotoStorage();
  readonly network = new TestNetwork();
  readonly clearImageCache = jest.fn(async () => {});
  services!: Services;
  private stopServices: (() => void) | null = null;

  /** Starts a phone on which `host` is signed in and the properties list is loaded. */
  static async signIn(host: HostDriver) {
    const phone = new HeadlessPhone();
    phones.add(phone);
    await phone.restart(host);
    await phone.services.guideCache.refreshAll();
    return phone;
  }

  get editQueue() {
    return this.services.editQueue;
  }

  get edits() {
    return this.editQueue.store.getState().edits;
  }

  get isRunning() {
    return this.stopServices !== null;
  }

  /** The requests that the app has made to change a property. */
  get writeRequests() {
    return this.network.requests.filter((request) => /^(?!GET)\w+ \/v1\/properties/.test(request));
  }

  kill() {
    this.stopServices?.();
    this.stopServices = null;
    this.services?.guideCache.clear();
  }

  async restart(host: HostDriver) {
    this.kill();
    const { storage, photoStorage, clearImageCache } = this;
    this.services = createServices({
      apiUrl: APP_API_URL,
      storage,
      photoStorage,
      clearImageCache,
      createId: randomUUID,
      fetch: this.network.fetch,
    });
    this.stopServices = this.services.start();
    await this.services.session.signIn(host.credentials);
  }

  /** Switches airplane mode off or on. */
  setOnline(isOnline: boolean) {
    this.network.setConnected(isOnline);
    if (isOnline) {
      this.services.connectivity.probeNow();
    } else {
      this.services.connectivity.reportReachability(false);
    }
  }

  /** Returns the guide that screens would render. */
  getGuide(propertyId: string) {
    const { queryClient, guideCache } = this.services;
    const guide = queryClient.getQueryData<HostGuide>(
      guideCache.getGuideQuery(propertyId).queryKey,
    );
    return guide && applyPendingEdits(guide, this.edits);
  }

  waitForQueue(isExpected: (state: EditQueueState) => boolean) {
    const { store } = this.editQueue;
    return new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState() {
        if (!isExpected(store.getState())) return;
        unsubscribe();
        resolve();
      }
      checkState();
    });
  }

  waitUntilSent() {
    return this.waitForQueue(({ edits }) => !edits.some(isWaiting));
  }

  waitUntilSendFails() {
    return this.waitForQueue(({ failureCount }) => failureCount > 0);
  }
}

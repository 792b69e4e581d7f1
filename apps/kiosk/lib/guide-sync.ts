import {
  type ApiClient,
  type KioskChange,
  openChangeStream,
  unwrapData,
} from '@porchlight/api-client';

import { fetchSnapshot } from './fetch-snapshot';
import { type ClockCorrection, measureCorrection } from './server-clock';
import type { GuideSnapshot } from './storage';

const HEARTBEAT_INTERVAL_MS = 30_000;
/** Short enough to show a save within 5 s without the stream. */
const POLL_INTERVAL_MS = 4000;
/** A slow server is polled less often, so that a polling fleet cannot keep it overloaded. */
const SLOW_POLL_INTERVAL_MS = 15_000;
const SLOW_ROUND_TRIP_MS = 2000;
/** After a failed download. It allows a whole guide on a slow link, or a wait in a long queue. */
const RETRY_TIMEOUT_MS = 30_000;
/** One would let a stalled download hold up the next. More would only slow each other down. */
const MAX_CONCURRENT_DOWNLOADS = 2;

type GuideSyncOptions = {
  /** Without `timeoutMs`, the client has the default timeout. */
  createApi: (timeoutMs?: number) => ApiClient;
  streamUrl: string;
  deviceToken: string;
  storedSnapshot: GuideSnapshot | null;
  onSnapshot: (snapshot: GuideSnapshot) => void;
  onClockCorrection: (correction: ClockCorrection) => void;
  onUnauthorized: () => void;
};

function computePollDelayMs(roundTripMs: number): number {
  const intervalMs = roundTripMs > SLOW_ROUND_TRIP_MS ? SLOW_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
  // The jitter keeps TVs that lost the server together from polling in step.
  return intervalMs * (1 - Math.random() / 4);
}

/**
 * Keeps the guide equal to the server's. Stream events trigger downloads. The heartbeat's response
 * has the version too, so while the stream is down a faster heartbeat is the polling.
 */
export class GuideSync {
  private snapshot: GuideSnapshot | null;
  private appliedVersion = 0;
  private requestSequence = 0;
  private acceptedSequence = 0;
  private activeDownloadCount = 0;
  /** The announced version that started the latest download. */
  private requestedVersion: number | null = null;
  private hasDownloadFailed = false;
  /** The latest version that was announced while no download could start. */
  private deferredVersion: number | null = null;
  /** Set by any failure. A restored backup can change the content and keep the version. */
  private needsRevalidation = true;
  private roundTripMs = 0;
  private isStreamOpen = false;
  private isHeartbeatInFlight = false;
  private isStopped = false;
  private heartbeatTimer?: ReturnType<typeof setTimeout>;
  private closeStream?: () => void;

  constructor(private readonly options: GuideSyncOptions) {
    this.snapshot = options.storedSnapshot;
  }

  start(): void {
    const { streamUrl, deviceToken, onUnauthorized } = this.options;
    this.closeStream = openChangeStream<KioskChange>({
      url: streamUrl,
      token: deviceToken,
      onChange: ({ contentVersion }) => {
        this.isStreamOpen = true;
        // After a server restart, a poll may already be downloading this version.
        if (this.activeDownloadCount > 0 && this.requestedVersion === contentVersion) {
          this.deferredVersion = contentVersion;
        } else {
          void this.downloadGuide(contentVersion);
        }
      },
      onDisconnect: () => {
        if (!this.isStreamOpen) return;
        this.isStreamOpen = false;
        this.scheduleHeartbeat();
      },
      onUnauthorized,
    });
    void this.sendHeartbeat();
  }

  stop(): void {
    this.isStopped = true;
    this.closeStream?.();
    clearTimeout(this.heartbeatTimer);
  }

  /** Reports `contentVersion` to the server. Call it once that version is on the screen. */
  reportAppliedVersion(contentVersion: number): void {
    this.appliedVersion = contentVersion;
    void this.sendHeartbeat();
  }

  private async downloadGuide(serverVersion: number): Promise<void> {
    if (this.activeDownloadCount >= MAX_CONCURRENT_DOWNLOADS) {
      this.deferredVersion = serverVersion;
      return;
    }
    this.deferredVersion = null;
    const sequence = ++this.requestSequence;
    this.needsRevalidation = false;
    this.requestedVersion = serverVersion;
    this.activeDownloadCount += 1;
    try {
      const api = this.options.createApi(this.hasDownloadFailed ? RETRY_TIMEOUT_MS : undefined);
      const snapshot = await fetchSnapshot(api, this.snapshot, serverVersion);
      this.hasDownloadFailed = false;
      if (this.isStopped || sequence < this.acceptedSequence) return;
      this.acceptedSequence = sequence;
      if (snapshot !== this.snapshot) {
        this.snapshot = snapshot;
        this.options.onSnapshot(snapshot);
      }
    } catch {
      this.hasDownloadFailed = true;
      this.needsRevalidation = true;
      this.scheduleHeartbeat();
    } finally {
      this.activeDownloadCount -= 1;
      if (this.deferredVersion !== null && !this.isStopped) {
        void this.downloadGuide(this.deferredVersion);
      }
    }
  }

  /** At most one is in flight, so the server receives versions in the order they were applied. */
  private async sendHeartbeat(): Promise<void> {
    if (this.isStopped || this.isHeartbeatInFlight) return;
    this.isHeartbeatInFlight = true;
    const { appliedVersion } = this;
    const sentAt = performance.now();
    try {
      const { serverTime, contentVersion } = await unwrapData(
        this.options.createApi().POST('/v1/kiosk/heartbeat', { body: { appliedVersion } }),
      );
      if (this.isStopped) return;
      this.roundTripMs = performance.now() - sentAt;
      this.options.onClockCorrection(measureCorrection(serverTime, this.roundTripMs));
      const hasOtherVersion = contentVersion !== this.snapshot?.guide.property.contentVersion;
      // An open stream announces every version, so its download is the one that is active.
      const isDownloading = this.isStreamOpen && this.activeDownloadCount > 0;
      if (this.needsRevalidation || (hasOtherVersion && !isDownloading)) {
        void this.downloadGuide(contentVersion);
      }
    } catch {
      this.needsRevalidation = true;
    }

    this.isHeartbeatInFlight = false;
    if (appliedVersion === this.appliedVersion) this.scheduleHeartbeat();
    else void this.sendHeartbeat();
  }

  private scheduleHeartbeat(): void {
    clearTimeout(this.heartbeatTimer);
    if (this.isStopped) return;
    const isPolling = !this.isStreamOpen || this.needsRevalidation;
    const delayMs = isPolling ? computePollDelayMs(this.roundTripMs) : HEARTBEAT_INTERVAL_MS;
    this.heartbeatTimer = setTimeout(() => void this.sendHeartbeat(), delayMs);
  }
}

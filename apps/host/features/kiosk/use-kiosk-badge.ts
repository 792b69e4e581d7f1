import type { KioskStatus } from '@porchlight/api-client';
import type { Tone } from '@porchlight/theme';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePropertySyncStatus } from '@/lib/edit-queue/use-sync-status';

type KioskState = 'notPaired' | 'unknown' | 'offline' | 'online' | 'updating' | 'synced';

export interface KioskBadge {
  state: KioskState;
  tone: Tone;
  icon: IconName;
  label: string;
}

const APPEARANCES: Record<KioskState, Pick<KioskBadge, 'tone' | 'icon'>> = {
  notPaired: { tone: 'neutral', icon: 'tv-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
  offline: { tone: 'error', icon: 'cloud-offline' },
  online: { tone: 'success', icon: 'radio-button-on' },
  updating: { tone: 'info', icon: 'sync' },
  synced: { tone: 'success', icon: 'checkmark-circle' },
};

function useConnectionState(kiosk: KioskStatus | null): KioskState {
  const isPhoneOnline = useIsOnline();
  if (!kiosk) return 'notPaired';
  // The cached `isOnline` may be hours old while the phone cannot reach the server.
  if (!isPhoneOnline) return 'unknown';
  return kiosk.isOnline ? 'online' : 'offline';
}

function useBadge(state: KioskState): KioskBadge {
  const { t } = useTranslation('kiosk');
  return { state, ...APPEARANCES[state], label: t(`state.${state}`) };
}

/** Returns the `Badge` props that say whether `kiosk` is paired and online. */
export function useKioskConnectionBadge(kiosk: KioskStatus | null): KioskBadge {
  return useBadge(useConnectionState(kiosk));
}

/** Like `useKioskConnectionBadge`, and also says whether an online kiosk has the latest guide. */
export function useKioskSyncBadge(propertyId: string, kiosk: KioskStatus | null): KioskBadge {
  const connectionState = useConnectionState(kiosk);
  // `isSynced` compares the kiosk with the server, so it ignores edits that are still queued.
  const hasQueuedEdits = usePropertySyncStatus(propertyId) !== 'synced';
  const syncState = kiosk?.isSynced ? 'synced' : 'updating';
  return useBadge(connectionState === 'online' && !hasQueuedEdits ? syncState : connectionState);
}

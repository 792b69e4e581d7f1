import type { Tone } from '@porchlight/theme';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { useIsOnline } from '@/lib/connectivity/use-is-online';

import type { TranslationStatus } from './translation-status';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
  label: string;
}

const APPEARANCES = {
  source: { tone: 'neutral', icon: 'create-outline' },
  waiting: { tone: 'neutral', icon: 'time-outline' },
  pending: { tone: 'neutral', icon: 'sync-outline' },
  done: { tone: 'success', icon: 'checkmark-circle' },
  manual: { tone: 'info', icon: 'hand-left' },
  sourceChanged: { tone: 'warning', icon: 'alert-circle' },
  failed: { tone: 'error', icon: 'close-circle' },
} as const;

/** Returns how `status` is shown. Without a connection, a pending entry reads as waiting. */
export function useStatusAppearance(status: TranslationStatus): StatusAppearance {
  const { t } = useTranslation('translations');
  const isOnline = useIsOnline();
  const key = status === 'pending' && !isOnline ? 'waiting' : status;
  return { ...APPEARANCES[key], label: t(`status.${key}`) };
}

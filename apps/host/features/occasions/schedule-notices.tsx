import type { Occasion } from '@porchlight/api-client';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useNow } from '@/lib/format';

import { findOverlaps, type Schedule } from './occasion-schedule';

const MAX_LISTED_OVERLAP_COUNT = 3;

interface Props {
  draft: Schedule;
  occasions: Occasion[];
}

/** Says when guests would not see `draft`: it has ended, or another occasion overlaps it. */
export function ScheduleNotices({ draft, occasions }: Props): ReactElement | null {
  const { t } = useTranslation('occasions');
  const nowMs = useNow();
  if (Date.parse(draft.endAt) <= nowMs)
    return <Notice tone="neutral" message={t('editor.ended')} />;

  const overlaps = findOverlaps(draft, occasions, nowMs);
  if (overlaps.length === 0) return null;

  const lines = overlaps
    .slice(0, MAX_LISTED_OVERLAP_COUNT)
    .map(({ occasion: { title }, hidesDraft }) =>
      t(hidesDraft ? 'overlap.otherWins' : 'overlap.draftWins', { title }),
    );
  return (
    <Notice
      tone="warning"
      icon="layers-outline"
      title={t('overlap.title', { count: overlaps.length })}
      message={lines.join('\n')}
    />
  );
}

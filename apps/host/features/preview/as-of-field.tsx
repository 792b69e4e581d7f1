import type { HostGuide } from '@porchlight/api-client';
import { OCCASION_ICONS } from '@porchlight/guide-view';
import { Fragment, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { PickerField } from '@/components/picker-field';
import { Sheet } from '@/components/sheet';
import { useDeviceAdapters } from '@/lib/device-adapters';
import { useFormat } from '@/lib/format';
import { formatWallClock, getTimeZoneCity, resolveWallClock } from '@/lib/time-zones';

interface Props {
  guide: HostGuide;
  nowMs: number;
  /** The simulated time in epoch milliseconds, or null to follow the clock. */
  asOfMs: number | null;
  onChange: (asOfMs: number | null) => void;
}

/** Chooses the moment that Preview shows: now, an occasion's start or any time at the property. */
export function AsOfField({ guide, nowMs, asOfMs, onChange }: Props): ReactElement {
  const { t } = useTranslation('preview');
  const format = useFormat();
  const { DateTimePicker } = useDeviceAdapters();
  const [openModal, setOpenModal] = useState<'sheet' | 'picker' | null>(null);
  const [isTimeSkipped, setIsTimeSkipped] = useState(false);
  const isPickerRequestedRef = useRef(false);

  const { timeZone } = guide.property;
  const city = getTimeZoneCity(timeZone);
  const upcomingOccasions = guide.occasions
    .map((occasion) => ({ ...occasion, startMs: Date.parse(occasion.startAt) }))
    .filter(({ startMs }) => startMs > nowMs)
    .sort((first, second) => first.startMs - second.startMs);

  function selectTime(timeMs: number | null): void {
    setOpenModal(null);
    setIsTimeSkipped(false);
    onChange(timeMs);
  }

  function selectWallClock(wallClock: string): void {
    const resolution = resolveWallClock(wallClock, timeZone);
    if (resolution.kind === 'nonexistent') {
      setOpenModal(null);
      setIsTimeSkipped(true);
    } else {
      selectTime(Date.parse(resolution.instant));
    }
  }

  function requestPicker(): void {
    isPickerRequestedRef.current = true;
    setOpenModal(null);
  }

  function openRequestedPicker(): void {
    if (isPickerRequestedRef.current) setOpenModal('picker');
    isPickerRequestedRef.current = false;
  }

  return (
    <>
      <PickerField
        label={t('asOf.label')}
        icon="time-outline"
        value={asOfMs === null ? t('asOf.now') : format.formatDateTime(asOfMs, timeZone)}
        hint={asOfMs === null ? undefined : t('asOf.zone', { city })}
        error={isTimeSkipped ? t('asOf.skippedTime', { city }) : undefined}
        onPress={() => setOpenModal('sheet')}
      />
      <Sheet
        isVisible={openModal === 'sheet'}
        title={t('asOf.label')}
        onClose={() => setOpenModal(null)}
        onHidden={openRequestedPicker}
      >
        <Card isPadded={false}>
          <ChoiceRow
            role="radio"
            icon="time-outline"
            title={t('asOf.now')}
            subtitle={format.formatDateTime(nowMs, timeZone)}
            isChecked={asOfMs === null}
            onPress={() => selectTime(null)}
          />
          {upcomingOccasions.map(({ id, type, title, startMs }) => (
            <Fragment key={id}>
              <Divider />
              <ChoiceRow
                role="radio"
                icon={OCCASION_ICONS[type]}
                title={title}
                subtitle={format.formatDateTime(startMs, timeZone)}
                isChecked={asOfMs === startMs}
                onPress={() => selectTime(startMs)}
              />
            </Fragment>
          ))}
          <Divider />
          <ListRow
            icon="calendar-outline"
            title={t('asOf.pick')}
            subtitle={t('asOf.zone', { city })}
            onPress={requestPicker}
          />
        </Card>
      </Sheet>
      <DateTimePicker
        isVisible={openModal === 'picker'}
        title={t('asOf.zone', { city })}
        value={formatWallClock(asOfMs ?? nowMs, timeZone)}
        onConfirm={selectWallClock}
        onCancel={() => setOpenModal(null)}
      />
    </>
  );
}

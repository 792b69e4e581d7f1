import { useState, type ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '@/components/picker-field';
import { useDeviceAdapters } from '@/lib/device-adapters';
import { useFormat } from '@/lib/format';
import { getFieldErrorMessage } from '@/lib/forms/error-messages';
import {
  formatUtcOffset,
  getTimeZoneCity,
  LAST_SUPPORTED_YEAR,
  parseWallClockAsUtc,
  resolveWallClock,
} from '@/lib/time-zones';

import { shiftEnd, type OccasionValues } from './occasion-values';

type TimeFieldName = 'startAt' | 'endAt';

interface Props {
  form: UseFormReturn<OccasionValues>;
  timeZone: string;
}

function TimeField({ form, timeZone, name }: Props & { name: TimeFieldName }): ReactElement {
  const { t } = useTranslation('occasions');
  const { DateTimePicker } = useDeviceAdapters();
  const { formatDateTime } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const city = getTimeZoneCity(timeZone);
  const label = t(`editor.${name}`, { city });

  function findTimeError(wallClock: string, values: OccasionValues): string | undefined {
    if (parseInt(wallClock, 10) > LAST_SUPPORTED_YEAR) {
      return t('editor.tooFarAhead', { year: LAST_SUPPORTED_YEAR });
    }
    if (resolveWallClock(wallClock, timeZone).kind === 'nonexistent') {
      return t('editor.nonexistentTime', { city });
    }
    const isEndTooEarly = name === 'endAt' && wallClock <= values.startAt;
    return isEndTooEarly ? getFieldErrorMessage('end_before_start') : undefined;
  }

  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate: findTimeError },
  });

  function confirmTime(wallClock: string): void {
    setIsPicking(false);
    if (name === 'startAt') form.setValue('endAt', shiftEnd(form.getValues(), wallClock));
    field.onChange(wallClock);
    void form.trigger(['startAt', 'endAt']);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  const { kind, instant } = resolveWallClock(field.value, timeZone);
  const offset = formatUtcOffset(instant, timeZone);
  // Formatted as UTC, so that a nonexistent time appears as the host chose it.
  const dateTime = formatDateTime(parseWallClockAsUtc(field.value), 'UTC');

  return (
    <>
      <PickerField
        label={label}
        icon="calendar-outline"
        value={kind === 'ambiguous' ? `${dateTime} (${offset})` : dateTime}
        hint={kind === 'ambiguous' ? t('editor.ambiguousTime') : undefined}
        error={fieldState.error?.message}
        onPress={openPicker}
      />
      <DateTimePicker
        isVisible={isPicking}
        title={label}
        value={field.value}
        onConfirm={confirmTime}
        onCancel={() => setIsPicking(false)}
      />
    </>
  );
}

/** The start and the end, on the clocks at the property. Moving the start moves the end with it. */
export function ScheduleFields(props: Props): ReactElement {
  return (
    <>
      <TimeField {...props} name="startAt" />
      <TimeField {...props} name="endAt" />
    </>
  );
}

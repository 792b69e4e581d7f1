import { colors } from '@porchlight/theme';
import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { DateTimePickerProps } from '@/lib/device-adapters';
import { formatWallClock, parseWallClockAsUtc } from '@/lib/time-zones';

// The pickers run in UTC, which has no clock changes. Every wall-clock time can then be chosen,
// whatever the phone's own time zone is.
const PICKER_TIME_ZONE = 'UTC';

function IosPicker({
  isVisible,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [selectedValue, setSelectedValue] = useState<string | null>(null);
  const shownValue = selectedValue ?? value;

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      onHidden={() => setSelectedValue(null)}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(shownValue)} />}
    >
      <NativeDateTimePicker
        mode="datetime"
        display="inline"
        value={parseWallClockAsUtc(shownValue)}
        timeZoneName={PICKER_TIME_ZONE}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.accentText}
        onValueChange={(_event, date) =>
          setSelectedValue(formatWallClock(date.getTime(), PICKER_TIME_ZONE))
        }
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

/** Android has no combined picker, so its date dialog leads to its time dialog. */
function AndroidPicker({ isVisible, value, onConfirm, onCancel }: DateTimePickerProps): null {
  const [{ uses24hourClock }] = useCalendars();

  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: PICKER_TIME_ZONE, onDismiss: onCancel };
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value: parseWallClockAsUtc(value),
      onValueChange: (_dateEvent, date) =>
        DateTimePickerAndroid.open({
          ...options,
          mode: 'time',
          value: date,
          is24Hour: uses24hourClock ?? undefined,
          onValueChange: (_timeEvent, dateTime) =>
            onConfirm(formatWallClock(dateTime.getTime(), PICKER_TIME_ZONE)),
        }),
    });
  });

  useEffect(() => {
    if (isVisible) openDialogs();
  }, [isVisible]);

  return null;
}

export const DateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

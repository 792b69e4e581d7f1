import { colors, fonts, fontSizes, radii, sizes, spacing } from '@porchlight/theme';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { FieldFrame } from '@/components/field-frame';
import { Sheet } from '@/components/sheet';
import type { DateTimePickerProps } from '@/lib/device-adapters';
import { i18n } from '@/lib/i18n';

const INPUT_LABELS = { date: 'Date', time: 'Time' };
const INPUT_TYPES = ['date', 'time'] as const;

const INPUT_STYLE: CSSProperties = {
  height: sizes.input,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.card,
  background: colors.card,
  color: colors.text,
  font: `${fontSizes.md}px ${fonts.regular}`,
};

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const [changes, setChanges] = useState({});
  const [date = '', time = ''] = props.value.split('T');
  const parts = { date, time, ...changes };

  return (
    <Sheet
      isVisible={props.isVisible}
      title={props.title}
      onClose={props.onCancel}
      onHidden={() => setChanges({})}
      footer={
        <Button
          label={i18n.t('actions.done')}
          disabled={parts.date === '' || parts.time === ''}
          onPress={() => props.onConfirm(`${parts.date}T${parts.time}`)}
        />
      }
    >
      {INPUT_TYPES.map((type) => (
        <FieldFrame key={type} label={INPUT_LABELS[type]}>
          <input
            type={type}
            aria-label={INPUT_LABELS[type]}
            value={parts[type]}
            onChange={(event) => setChanges({ ...changes, [type]: event.target.value })}
            style={INPUT_STYLE}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}

import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import { FieldFrame } from './field-frame';
import type { IconName } from './icon';

interface Props<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; icon: IconName }[];
  onChange: (value: Value) => void;
}

/** A choice among a few options, which are all in view. */
export function RadioChipField<Value extends string>({
  label,
  value,
  options,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            icon={option.icon}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

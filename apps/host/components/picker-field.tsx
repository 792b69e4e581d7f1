import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, useFieldBoxStyle, type FieldTexts } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ValueProps {
  value: string;
  placeholder?: string;
  icon?: IconName;
  hasError: boolean;
}

/** A chosen value, drawn like an input with a chevron. */
export function PickerValue({ value, placeholder, icon, hasError }: ValueProps): ReactElement {
  return (
    <View style={useFieldBoxStyle(hasError)}>
      {icon && <Icon name={icon} size={18} />}
      <Text color={value ? 'primary' : 'muted'} numberOfLines={2} style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={18} />
    </View>
  );
}

interface Props extends FieldTexts, Omit<ValueProps, 'hasError'> {
  onPress: () => void;
}

/** A field whose value is chosen elsewhere: `onPress` opens the sheet or picker. */
export function PickerField({
  value,
  placeholder = '',
  icon,
  onPress,
  ...texts
}: Props): ReactElement {
  return (
    <FieldFrame {...texts}>
      <Touchable aria-label={`${texts.label}: ${value || placeholder}`} onPress={onPress}>
        <PickerValue
          value={value}
          placeholder={placeholder}
          icon={icon}
          hasError={Boolean(texts.error)}
        />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, marginVertical: spacing.md },
});

import { colors, fonts, fontSizes } from '@porchlight/theme';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { FieldFrame, type FieldTexts } from './field-frame';
import type { IconName } from './icon';
import { PickerField, PickerValue } from './picker-field';
import { Sheet } from './sheet';

export interface SelectFieldProps<Value extends string> extends FieldTexts {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  icon?: IconName;
}

/** A choice through the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  icon,
  ...texts
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  const pickerProps = {
    accessibilityLabel: texts.label,
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (Platform.OS === 'ios') {
    const closeSheet = () => setIsSheetVisible(false);
    return (
      <View>
        <PickerField
          {...texts}
          icon={icon}
          value={selectedLabel}
          onPress={() => setIsSheetVisible(true)}
        />
        <Sheet
          isVisible={isSheetVisible}
          title={texts.label}
          onClose={closeSheet}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
        >
          <Picker {...pickerProps} itemStyle={styles.wheelItem} />
        </Sheet>
      </View>
    );
  }

  return (
    <FieldFrame {...texts}>
      <View>
        <View aria-hidden>
          <PickerValue value={selectedLabel} icon={icon} hasError={Boolean(texts.error)} />
        </View>
        <Picker
          {...pickerProps}
          prompt={texts.label}
          dropdownIconColor="transparent"
          style={styles.transparentPicker}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.text, fontFamily: fonts.regular, fontSize: fontSizes.xl },
  // The native control cannot take the app's font or border, so it lies unseen over a drawn field.
  transparentPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 0,
    color: 'transparent',
    backgroundColor: 'transparent',
  },
});

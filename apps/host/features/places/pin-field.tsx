import { colors, radii, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import {
  useWatch,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FieldFrame } from '@/components/field-frame';
import { FormTextField } from '@/components/form-fields';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useDeviceAdapters, type Coordinates } from '@/lib/device-adapters';

import { formatCoordinates, parseCoordinates } from './coordinates';

const PREVIEW_HEIGHT = 128;

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The form's field that holds the coordinates as text. */
  name: FieldPathByValue<Values, string>;
  /** The map's center while there is no pin. */
  origin: Coordinates;
  hint?: string;
  /** Shown above the map on which the pin is moved. */
  instructions: string;
}

/**
 * A position, chosen on a map. The coordinates can also be typed, because a map is of no use with
 * a screen reader, without tiles while offline, or in a build that has none.
 */
export function PinField<Values extends FieldValues>({
  form,
  name,
  origin,
  hint,
  instructions,
}: Props<Values>): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { MapView } = useDeviceAdapters();
  const [isPinning, setIsPinning] = useState(false);
  const { control } = form;
  const pin = parseCoordinates(useWatch({ control, name }));
  const pinAction = pin ? t('location.movePin') : t('location.setPin');

  function validateCoordinates(text: string): string | undefined {
    if (text.trim() === '') return t('location.required');
    return parseCoordinates(text) ? undefined : t('location.invalid');
  }

  function movePin(coordinates: Coordinates): void {
    const text = formatCoordinates(coordinates) as Values[typeof name];
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  function openPinSheet(): void {
    Keyboard.dismiss();
    setIsPinning(true);
  }

  return (
    <>
      <FieldFrame label={t('location.label')} hint={hint}>
        <View style={styles.frame}>
          <MapView
            isInteractive={false}
            label={t('location.label')}
            center={pin ?? origin}
            pin={pin}
            style={styles.preview}
          />
          <Touchable aria-label={pinAction} style={styles.pinAction} onPress={openPinSheet}>
            <Icon name="location-outline" size={18} color="accent" />
            <Text variant="bodyStrong" color="accent" style={styles.pinActionLabel}>
              {pinAction}
            </Text>
          </Touchable>
        </View>
      </FieldFrame>
      <FormTextField
        control={control}
        name={name}
        label={t('location.coordinates')}
        hint={t('location.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        rules={{ validate: validateCoordinates }}
      />
      <Sheet
        isVisible={isPinning}
        title={t('location.label')}
        scrollable={false}
        onClose={() => setIsPinning(false)}
        footer={<Button label={t('common:actions.done')} onPress={() => setIsPinning(false)} />}
      >
        <Text color="secondary">{instructions}</Text>
        <MapView
          label={t('location.pinMap')}
          center={pin ?? origin}
          pin={pin}
          onPinChange={movePin}
          style={[styles.frame, styles.fill]}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  preview: { height: PREVIEW_HEIGHT },
  // Extends over the map, so that a tap there also opens the sheet.
  pinAction: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: -PREVIEW_HEIGHT,
    padding: spacing.md,
    paddingTop: PREVIEW_HEIGHT + spacing.md,
  },
  pinActionLabel: { flexShrink: 1 },
});

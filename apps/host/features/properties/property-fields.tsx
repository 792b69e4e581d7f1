import { FIELD_LIMITS, type CitySuggestion } from '@porchlight/api-client';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormSelectField, FormTextField } from '@/components/form-fields';
import { PickerField } from '@/components/picker-field';
import { formatCoordinates, parseCoordinates } from '@/features/places/coordinates';
import { PinField } from '@/features/places/pin-field';
import { useFormat, useNow } from '@/lib/format';
import { setFormValues } from '@/lib/forms/form-values';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n';

import { CitySheet } from './city-sheet';
import { findTimeZone } from './find-time-zone';
import { formatLocality } from './format-locality';
import type { PropertyFormValues } from './property-form-values';
import { TimeZoneSheet } from './time-zone-sheet';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface Props {
  form: UseFormReturn<PropertyFormValues>;
}

function CityField({ form }: Props): ReactElement {
  const { t } = useTranslation('properties');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'city',
    rules: { required: t('city.required') },
  });
  const country = useWatch({ control: form.control, name: 'country' });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectCity(city: CitySuggestion): void {
    setFormValues(form, {
      country: city.country,
      coordinates: formatCoordinates(city),
      timeZone: findTimeZone(city),
    });
    form.clearErrors('coordinates');
    field.onChange(city.name);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        icon="location-outline"
        label={t('city.label')}
        placeholder={t('city.placeholder')}
        value={formatLocality({ city: field.value, country })}
        error={fieldState.error?.message}
        onPress={openSheet}
      />
      <CitySheet
        isVisible={isSheetVisible}
        onSelect={selectCity}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Appears once a city has supplied the zone. */
function TimeZoneField({ form }: Props): ReactElement | null {
  const { t } = useTranslation('properties');
  const format = useFormat();
  const nowMs = useNow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'timeZone' });
  if (field.value === '') return null;

  function selectTimeZone(timeZone: string): void {
    field.onChange(timeZone);
    setIsSheetVisible(false);
  }

  return (
    <>
      <PickerField
        icon="time-outline"
        label={t('timeZone.label')}
        value={field.value}
        hint={t('timeZone.hint', { time: format.formatTime(nowMs, field.value) })}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <TimeZoneSheet
        isVisible={isSheetVisible}
        value={field.value}
        onSelect={selectTimeZone}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Appears once a city has supplied coordinates, and stays while the host retypes them. */
function PropertyPinField({ form }: Props): ReactElement | null {
  const { t } = useTranslation('properties');
  const text = useWatch({ control: form.control, name: 'coordinates' });
  const [lastValidText, setLastValidText] = useState(text);
  if (text !== lastValidText && parseCoordinates(text)) setLastValidText(text);

  const origin = parseCoordinates(lastValidText);
  if (!origin) return null;
  return (
    <PinField
      form={form}
      name="coordinates"
      origin={origin}
      hint={t('pin.hint')}
      instructions={t('pin.instructions')}
    />
  );
}

/** The fields that creating and editing a property have in common. */
export function PropertyFields({ form }: Props): ReactElement {
  const { t } = useTranslation('properties');
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        hint={t('name.hint')}
        icon="home-outline"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        rules={{ isRequired: true, maxLength: FIELD_LIMITS.PropertyCreate.name.maxLength }}
      />
      <CityField form={form} />
      <TimeZoneField form={form} />
      <FormSelectField
        control={form.control}
        name="sourceLang"
        icon="language-outline"
        label={t('language.label')}
        hint={t('language.hint')}
        options={LANGUAGE_OPTIONS}
      />
      <PropertyPinField form={form} />
    </>
  );
}

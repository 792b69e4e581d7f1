import { Pressable, TextInput, View } from 'react-native';

import type { DateTimePickerProps, MapViewProps } from '../lib/device-adapters/types';
import { MemoryPhotoStorage } from './memory-storage';

/** Markers are buttons. Set the pin with `fireEvent(map, 'pinChange', { lat, lng })`. */
function TestMapView({ label, markers = [], onMarkerPress }: MapViewProps) {
  return (
    <View aria-label={label}>
      {markers.map(({ id, title }) => (
        <Pressable key={id} role="button" aria-label={title} onPress={() => onMarkerPress?.(id)} />
      ))}
    </View>
  );
}

/** Confirm a value with `fireEvent.changeText(picker, '2027-05-01T18:00')`. */
function TestDateTimePicker({ isVisible, title, value, onConfirm }: DateTimePickerProps) {
  return (
    isVisible && <TextInput aria-label={`${title} picker`} value={value} onChangeText={onConfirm} />
  );
}

export function createTestAdapters() {
  return {
    MapView: TestMapView,
    DateTimePicker: TestDateTimePicker,
    photoStorage: new MemoryPhotoStorage(),
    openSettings: jest.fn(async () => {}),
    dragActivationDistance: 0,
  };
}

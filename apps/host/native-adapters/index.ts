import { Linking } from 'react-native';

import type { DeviceAdapters } from '@/lib/device-adapters';

import { DateTimePicker } from './date-time-picker';
import { MapView } from './map-view';
import { photoStorage } from './photo-storage';

export const nativeAdapters: DeviceAdapters = {
  MapView,
  DateTimePicker,
  photoStorage,
  openSettings: () => Linking.openSettings(),
  // At 0, the list's pan gesture would take the iOS back swipe and pull to refresh.
  dragActivationDistance: 12,
};

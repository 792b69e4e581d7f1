import type { DeviceAdapters } from '@/lib/device-adapters';
import { showSuccessMessage } from '@/lib/flash-messages';

import { DateTimePicker } from './date-time-picker';
import { MapView } from './map-view';
import { photoStorage } from './photo-storage';

export const browserAdapters: DeviceAdapters = {
  MapView,
  DateTimePicker,
  photoStorage,
  openSettings: async () => showSuccessMessage('A phone opens Settings here.'),
  dragActivationDistance: 1,
};

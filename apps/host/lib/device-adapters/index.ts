import { createContext, useContext } from 'react';

import type { DeviceAdapters } from './types';

export type * from './types';

const DeviceAdaptersContext = createContext<DeviceAdapters | null>(null);

export const DeviceAdaptersProvider = DeviceAdaptersContext.Provider;

export function useDeviceAdapters(): DeviceAdapters {
  const adapters = useContext(DeviceAdaptersContext);
  if (adapters === null) {
    throw new Error('useDeviceAdapters must be called inside a DeviceAdaptersProvider');
  }
  return adapters;
}

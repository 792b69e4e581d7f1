import { useStore } from 'zustand';

import { useServices } from '../services/services-context';

/** Whether the API answers. A slow or unreachable server counts as offline. */
export function useIsOnline(): boolean {
  return useStore(useServices().connectivity.store, (state) => state.isOnline);
}

import { useStore } from 'zustand';

import { useServices } from '../services/services-context';
import type { SessionState } from './session-store';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

import type { KioskGuide, Language } from '@porchlight/api-client';
import type { GuideImageSource } from '@porchlight/guide-view';
import { create } from 'zustand';

import type { PairingStatus } from './pairing';

export type KioskSession = {
  loadImage: (source: GuideImageSource) => Promise<Blob>;
  reportAppliedVersion: (contentVersion: number) => void;
  selectLanguage: (language: Language) => void;
};

type KioskState = {
  /** Set while the TV is unpaired. */
  pairingStatus: PairingStatus | null;
  /** Set while the TV is paired. */
  session: KioskSession | null;
  guide: KioskGuide | null;
  /** The guest's choice; null means the property's source language. */
  language: Language | null;
  clockOffsetMs: number;
};

/** What the screens show. Only `runKiosk` writes it. */
export const useKioskStore = create<KioskState>(() => ({
  pairingStatus: null,
  session: null,
  guide: null,
  language: null,
  clockOffsetMs: 0,
}));

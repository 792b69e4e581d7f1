import type { KioskGuide, Language } from '@porchlight/api-client';
import { type ComponentType, createContext, useContext } from 'react';

import type { GuideImageSource } from './content/images';
import type { GuidePage } from './navigation/guide-page';

export type GuideImageProps = { source: GuideImageSource; fit: 'cover' | 'contain' };

export type GuideContextValue = {
  guide: KioskGuide;
  language: Language;
  /** Epoch milliseconds that the clock, opening hours and occasions follow. */
  now: number;
  /** Loads a picture. It fills its parent and is transparent until the picture is available. */
  ImageComponent: ComponentType<GuideImageProps>;
  onPageChange: (page: GuidePage) => void;
  onLanguageChange: (language: Language) => void;
};

export const GuideContext = createContext<GuideContextValue | null>(null);

export function useGuideContext(): GuideContextValue {
  const value = useContext(GuideContext);
  if (!value) throw new Error('useGuideContext must be called inside GuideView');
  return value;
}

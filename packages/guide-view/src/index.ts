export { computeDistanceMeters } from './content/distance';
export { selectSectionText } from './content/guest-text';
export { CATEGORY_ICONS, OCCASION_ICONS, SECTION_ICONS } from './content/icons';
export {
  getImageKey,
  type GuideImageSource,
  listGuideImages,
  selectPlaceImages,
} from './content/images';
export { selectActiveOccasion } from './content/occasions';
export { localizeOpeningHours } from './content/opening-hours';
export { formatRating } from './content/rating';
export { hasSectionContent } from './content/sections';
export { createLabelGetter } from './i18n/create-label-getter';
export { getCategoryLabel, getSectionLabel } from './i18n/labels';
export { LANGUAGE_NAMES } from './i18n/languages';
export { LanternArtwork } from './artwork/lantern-artwork';
export { TvCanvas } from './components/tv-canvas';
export { TvIcon } from './components/tv-icon';
export { TvText } from './components/tv-text';
export { WifiQrCode } from './components/wifi-qr-code';
export type { GuideImageProps } from './guide-context';
export { GuideView, type GuideViewHandle } from './guide-view';
export {
  type GuidePage,
  type GuidePageName,
  HOME_PAGE,
  isGuidePageName,
} from './navigation/guide-page';
export type { RemoteKey } from './navigation/remote-keys';
export { canvas } from './tv-tokens';

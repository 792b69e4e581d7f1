import { LANGUAGES, type HostGuide, type Language } from '@porchlight/api-client';
import {
  hasSectionContent,
  HOME_PAGE,
  isGuidePageName,
  selectActiveOccasion,
  type GuidePage,
} from '@porchlight/guide-view';

export type PreviewParams = Partial<Record<'page' | 'itemId' | 'lang' | 'draftId', string>>;

interface InitialView {
  page: GuidePage;
  language: Language;
  /** The simulated time in epoch milliseconds, or null to follow the clock. */
  asOfMs: number | null;
}

/** Resolves the route's parameters. A missing or unknown value falls back to the home page. */
export function resolveInitialView(
  guide: HostGuide,
  { page: name = '', itemId, lang }: PreviewParams,
  nowMs: number,
): InitialView {
  const language = LANGUAGES.find((candidate) => candidate === lang) ?? guide.property.sourceLang;
  const homeView = { page: HOME_PAGE, language, asOfMs: null };
  const activeOccasion = selectActiveOccasion(guide.occasions, nowMs);

  const occasion = guide.occasions.find(({ id }) => id === itemId);
  if (occasion) {
    // The start of an occasion that is still being typed may be invalid.
    const startMs = Date.parse(occasion.startAt);
    const followsClock = occasion === activeOccasion || Number.isNaN(startMs);
    return followsClock ? homeView : { ...homeView, asOfMs: startMs };
  }

  // Guests read the welcome text on the home page, except while an occasion replaces it.
  const isWelcome = guide.sections.some(({ id, kind }) => id === itemId && kind === 'welcome');
  if ((isWelcome && !activeOccasion) || !isGuidePageName(name)) return homeView;
  return { ...homeView, page: { name, itemId } };
}

/** Returns why the TV omits the section `itemId`, or null if it is shown or not a section. */
export function getOmissionReason(guide: HostGuide, itemId?: string): 'hidden' | 'empty' | null {
  const section = guide.sections.find(({ id }) => id === itemId);
  if (!section) return null;
  if (!section.visible) return 'hidden';
  return hasSectionContent(section) ? null : 'empty';
}

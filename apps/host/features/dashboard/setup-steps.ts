import type { HostGuide } from '@porchlight/api-client';
import { hasSectionContent } from '@porchlight/guide-view';

import { getBuiltInSection, type BuiltInSectionKind } from './built-in-sections';

export interface SetupStep {
  name: BuiltInSectionKind | 'places' | 'photos' | 'kiosk';
  isDone: boolean;
}

/** A hidden section counts as done, so a property without Wi-Fi can complete the checklist. */
function buildSectionStep(guide: HostGuide, kind: BuiltInSectionKind): SetupStep {
  const section = getBuiltInSection(guide, kind);
  return { name: kind, isDone: hasSectionContent(section) || !section.visible };
}

export function listSetupSteps(guide: HostGuide): SetupStep[] {
  return [
    { name: 'kiosk', isDone: guide.kiosk !== null },
    buildSectionStep(guide, 'wifi'),
    buildSectionStep(guide, 'welcome'),
    buildSectionStep(guide, 'rules'),
    buildSectionStep(guide, 'checkout'),
    { name: 'places', isDone: guide.places.length > 0 },
    { name: 'photos', isDone: guide.photos.length > 0 },
  ];
}

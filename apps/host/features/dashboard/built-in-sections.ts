import type { HostGuide, Section, SectionKind } from '@porchlight/api-client';

export type BuiltInSectionKind = Exclude<SectionKind, 'custom'>;

/** Returns the one section of `kind` that the server creates with every property. */
export function getBuiltInSection(guide: HostGuide, kind: BuiltInSectionKind): Section {
  const section = guide.sections.find((candidate) => candidate.kind === kind);
  if (!section) throw new Error(`Property ${guide.property.id} has no section of kind ${kind}`);
  return section;
}

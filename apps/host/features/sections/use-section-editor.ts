import type { HostGuide, Section } from '@porchlight/api-client';

import { buildSection } from '@/lib/edit-queue/pending-items';
import { useEditor, type Editor } from '@/lib/forms/use-editor';

type SectionValues = Pick<
  Section,
  'title' | 'body' | 'items' | 'wifiSsid' | 'wifiPassword' | 'showQr' | 'visible'
>;

export type SectionEditor = Editor<SectionValues>;

/** The props of the editor for each kind of section. */
export interface SectionEditorProps {
  guide: HostGuide;
  /** Undefined for a new custom section. */
  sectionId?: string;
}

export function findSection(guide: HostGuide, sectionId?: string): Section | undefined {
  return guide.sections.find(({ id }) => id === sectionId);
}

function selectValues(guide: HostGuide, sectionId: string): SectionValues {
  const { title, body, items, wifiSsid, wifiPassword, showQr, visible } =
    findSection(guide, sectionId) ?? buildSection(guide, { id: sectionId, title: '' }, '');
  return { title, body, items, wifiSsid, wifiPassword, showQr, visible };
}

export function useSectionEditor({ guide, sectionId }: SectionEditorProps): SectionEditor {
  const propertyId = guide.property.id;

  return useEditor({
    guide,
    itemId: sectionId,
    selectValues,
    // A section that another phone deleted meanwhile is created again, so the text is not lost.
    buildEdit: ({ itemId, values: { title, body, visible }, changes }) =>
      findSection(guide, itemId)
        ? { type: 'updateSection', propertyId, itemId, values: changes }
        : { type: 'createSection', propertyId, values: { id: itemId, title, body, visible } },
  });
}

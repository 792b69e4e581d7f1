import { LIMITS, type HostGuide, type Section } from '@porchlight/api-client';
import { HOME_PAGE } from '@porchlight/guide-view';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GuideBoundary } from '@/components/guide-boundary';
import { Notice } from '@/components/notice';
import { ReorderableList } from '@/components/reorderable-list';
import { Screen } from '@/components/screen';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { PreviewButton } from '@/features/preview/preview-button';
import { useEnqueueEdit } from '@/lib/forms/use-enqueue-edit';

import { CustomSectionRow } from './custom-section-row';
import { SectionMenu } from './section-menu';

const SECTION_LIMIT = LIMITS.maxCustomSectionsPerProperty;

interface Props {
  guide: HostGuide;
  refetch: () => Promise<void>;
}

function CustomSectionList({ guide, refetch }: Props): ReactElement {
  const { t } = useTranslation('sections');
  const propertyId = guide.property.id;
  const enqueueEdit = useEnqueueEdit();
  const [menuSection, setMenuSection] = useState<Section | null>(null);
  const sections = useMemo(
    () => guide.sections.filter(({ kind }) => kind === 'custom'),
    [guide.sections],
  );
  const isAtLimit = sections.length >= SECTION_LIMIT;
  const header = isAtLimit ? (
    <Notice tone="info" message={t('list.limitReached', { limit: SECTION_LIMIT })} />
  ) : (
    <Text variant="caption" color="muted">
      {t('list.orderHint')}
    </Text>
  );

  function reorderSections(reordered: Section[]): void {
    const orderedIds = reordered.map(({ id }) => id);
    void enqueueEdit({ type: 'reorderSections', propertyId, orderedIds });
  }

  return (
    <Screen
      title={t('list.title')}
      scrollable={false}
      headerRight={<PreviewButton page={HOME_PAGE} />}
      footer={
        <Button
          icon="add"
          label={t('list.add')}
          disabled={isAtLimit}
          onPress={() => router.push(`/properties/${propertyId}/sections/new`)}
        />
      }
    >
      <ReorderableList
        items={sections}
        getKey={(section) => section.id}
        getLabel={(section) => section.title}
        onReorder={reorderSections}
        onRefresh={refetch}
        renderItem={({ item, handle }) => (
          <CustomSectionRow
            section={item}
            handle={handle}
            onMenuPress={() => setMenuSection(item)}
          />
        )}
        header={sections.length > 1 ? header : undefined}
        empty={
          <EmptyState
            art="sections"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
          />
        }
      />
      {menuSection && <SectionMenu section={menuSection} onClosed={() => setMenuSection(null)} />}
    </Screen>
  );
}

export function CustomSectionsScreen(): ReactElement {
  const { t } = useTranslation('sections');
  return (
    <GuideBoundary title={t('list.title')} skeleton={<ListSkeleton />}>
      {(guide, refetch) => <CustomSectionList guide={guide} refetch={refetch} />}
    </GuideBoundary>
  );
}

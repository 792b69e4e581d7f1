import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceRow } from '@/components/choice-row';
import { SectionHeading } from '@/components/section-heading';
import { useListProps } from '@/components/use-list-props';

import type { CopyItem, CopyItems } from './copy-items';

const GROUP_NAMES = ['sections', 'places'] as const;

interface Props {
  items: CopyItems;
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  header: ReactElement;
  empty: ReactElement;
  onRefresh: () => Promise<void>;
}

export function CopyItemList({
  items,
  selectedIds,
  onSelectionChange,
  header,
  empty,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation('copy');
  const listProps = useListProps(onRefresh);
  const groups = GROUP_NAMES.map((key) => ({ key, data: items[key] })).filter(
    (group) => group.data.length > 0,
  );

  function areSelected(groupItems: readonly CopyItem[]): boolean {
    return groupItems.every(({ id }) => selectedIds.has(id));
  }

  function toggleItems(toggledItems: readonly CopyItem[]): void {
    const shouldSelect = !areSelected(toggledItems);
    const nextIds = new Set(selectedIds);
    for (const { id } of toggledItems) {
      if (shouldSelect) nextIds.add(id);
      else nextIds.delete(id);
    }
    onSelectionChange(nextIds);
  }

  return (
    <SectionList
      {...listProps}
      sections={groups}
      extraData={selectedIds}
      keyExtractor={(item) => item.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section: { key, data } }) => {
        const label = t(areSelected(data) ? 'selectNone' : 'selectAll');
        return (
          <SectionHeading
            title={t(key)}
            action={
              <Button
                variant="text"
                size="small"
                label={label}
                aria-label={`${label}: ${t(key)}`}
                onPress={() => toggleItems(data)}
              />
            }
          />
        );
      }}
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <ChoiceRow
            role="checkbox"
            icon={item.icon}
            title={item.title}
            subtitle={item.replacesContent ? t('replacesContent') : item.summary}
            subtitleLineCount={item.replacesContent ? undefined : 1}
            isChecked={selectedIds.has(item.id)}
            onPress={() => toggleItems([item])}
          />
        </Card>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

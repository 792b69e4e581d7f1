import type { HostGuide, PropertySummary } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Notice } from '@/components/notice';
import { OfflineNotice } from '@/components/offline-notice';
import { Screen } from '@/components/screen';
import { SelectField } from '@/components/select-field';
import { ListSkeleton } from '@/components/skeleton';
import { useIsOnline } from '@/lib/connectivity/use-is-online';
import { usePropertySyncStatus } from '@/lib/edit-queue/use-sync-status';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useGuide } from '@/lib/guide/use-guide';
import { useLanguage } from '@/lib/i18n';

import { CopyItemList } from './copy-item-list';
import { listCopyItems, type CopyItem, type CopyItems } from './copy-items';
import { useCopy } from './use-copy';

const NO_ITEMS: CopyItems = { sections: [], places: [] };
const MAX_LISTED_REPLACEMENT_COUNT = 5;

function ReplacementList({ items }: { items: CopyItem[] }): ReactElement | null {
  const { t } = useTranslation('copy');
  if (items.length === 0) return null;
  const lines = items.slice(0, MAX_LISTED_REPLACEMENT_COUNT).map((item) => item.title);
  const moreCount = items.length - lines.length;
  if (moreCount > 0) lines.push(t('replace.more', { moreCount }));
  return <Notice tone="warning" message={lines.join('\n')} />;
}

interface Props {
  target: HostGuide;
  sourceId: string;
  sourceOptions: PropertySummary[];
  onSourceChange: (sourceId: string) => void;
}

export function CopyForm({ target, sourceId, sourceOptions, onSourceChange }: Props): ReactElement {
  const { t } = useTranslation(['copy', 'common']);
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { guide: source, error: sourceError, refetch } = useGuide(sourceId);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  // The server copies its own state, so it would miss queued edits or be overwritten by them.
  const hasQueuedEdits = [
    usePropertySyncStatus(sourceId),
    usePropertySyncStatus(target.property.id),
  ].some((status) => status !== 'synced');

  const items = source ? listCopyItems(source, target, language) : NO_ITEMS;
  const selectedSections = items.sections.filter(({ id }) => selectedIds.has(id));
  const selectedPlaces = items.places.filter(({ id }) => selectedIds.has(id));
  const selectedItems = [...selectedSections, ...selectedPlaces];
  const copy = useCopy(target.property.id, {
    sourcePropertyId: sourceId,
    sectionIds: selectedSections.map(({ id }) => id),
    placeIds: selectedPlaces.map(({ id }) => id),
  });

  function changeSelection(ids: ReadonlySet<string>): void {
    copy.clearError();
    setSelectedIds(ids);
  }

  function changeSource(id: string): void {
    changeSelection(new Set());
    onSourceChange(id);
  }

  function renderEmptyList(): ReactElement {
    if (source)
      return <EmptyState art="sections" title={t('empty.title')} message={t('empty.message')} />;
    return sourceError ? <ErrorState error={sourceError} onRetry={refetch} /> : <ListSkeleton />;
  }

  const header = (
    <View style={styles.header}>
      <OfflineNotice message={t('offline')} />
      {hasQueuedEdits && isOnline && (
        <Notice tone="warning" message={t('queuedEdits')}>
          <Button
            variant="text"
            size="small"
            label={t('common:editor.review')}
            onPress={() => router.push('/edits')}
          />
        </Notice>
      )}
      <SelectField
        icon="home-outline"
        label={t('source')}
        value={sourceId}
        options={sourceOptions.map(({ id, name, city }) => ({
          value: id,
          label: `${name} · ${city}`,
        }))}
        onChange={changeSource}
      />
      <Notice
        tone="accent"
        icon="lock-closed"
        title={t('exclusions.title')}
        message={t('exclusions.message')}
      />
    </View>
  );

  const footer = (
    <>
      {copy.error && <Notice tone="error" message={getErrorMessage(copy.error)} />}
      <Button
        label={
          selectedItems.length === 0
            ? t('submitEmpty')
            : t('submit', { count: selectedItems.length })
        }
        isLoading={copy.isPending}
        disabled={selectedItems.length === 0 || !isOnline || hasQueuedEdits}
        onPress={copy.start}
      />
    </>
  );

  return (
    <Screen title={t('title')} scrollable={false} footer={footer}>
      <CopyItemList
        items={items}
        selectedIds={selectedIds}
        onSelectionChange={changeSelection}
        header={header}
        empty={renderEmptyList()}
        onRefresh={refetch}
      />
      <ConfirmDialog
        isDestructive
        {...copy.replacementDialogProps}
        icon="copy-outline"
        title={t('replace.title')}
        message={t('replace.message', { name: target.property.name })}
        confirmLabel={t('replace.confirm')}
      >
        <ReplacementList items={selectedItems.filter((item) => item.replacesContent)} />
      </ConfirmDialog>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

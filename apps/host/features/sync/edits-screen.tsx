import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { useListProps } from '@/components/use-list-props';
import { isWaiting } from '@/lib/edit-queue/edit';
import { planDiscard } from '@/lib/edit-queue/queue-changes';
import { useEditQueue } from '@/lib/edit-queue/use-edit-queue';
import { showErrorMessage } from '@/lib/flash-messages';
import { useFormat, useNow } from '@/lib/format';
import { getErrorMessage } from '@/lib/forms/error-messages';
import { useProperties } from '@/lib/guide/use-properties';
import { useServices } from '@/lib/services/services-context';

import { EditCard } from './edit-card';
import { useQueueProblem } from './use-queue-problem';

const GROUP_BADGES = {
  rejected: { tone: 'error', icon: 'alert-circle' },
  waiting: { tone: 'warning', icon: 'time-outline' },
} as const;

function showFailure(error: unknown): void {
  showErrorMessage(getErrorMessage(error));
}

export function EditsScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { editQueue } = useServices();
  const { properties } = useProperties();
  const edits = useEditQueue((state) => state.edits);
  const hasLoadFailed = useEditQueue((state) => state.hasLoadFailed);
  const problem = useQueueProblem();
  const listProps = useListProps();
  const format = useFormat();
  const nowMs = useNow();
  const [discardEditId, setDiscardEditId] = useState<string | null>(null);
  const [isSendingNow, setIsSendingNow] = useState(false);

  const discardedCount = discardEditId
    ? (planDiscard(edits, discardEditId).removed?.length ?? 0)
    : 0;
  const groups = [
    { key: 'rejected' as const, data: edits.filter((queued) => !isWaiting(queued)) },
    { key: 'waiting' as const, data: edits.filter(isWaiting) },
  ].filter(({ data }) => data.length > 0);

  function getPropertyName(propertyId: string): string | null | undefined {
    return properties && (properties.find(({ id }) => id === propertyId)?.name ?? null);
  }

  function sendNow(): void {
    setIsSendingNow(true);
    editQueue
      .sendNow()
      .catch(showFailure)
      .finally(() => setIsSendingNow(false));
  }

  function confirmDiscard(): void {
    if (discardEditId !== null) editQueue.discardEdit(discardEditId).catch(showFailure);
    setDiscardEditId(null);
  }

  const sendButton = (edits.some(isWaiting) || hasLoadFailed) && (
    <Button
      icon={hasLoadFailed ? 'refresh' : 'cloud-upload-outline'}
      label={hasLoadFailed ? t('common:actions.retry') : t('sendNow')}
      isLoading={isSendingNow}
      onPress={sendNow}
    />
  );

  return (
    <Screen title={t('title')} scrollable={false} footer={sendButton}>
      <SectionList
        {...listProps}
        sections={groups}
        keyExtractor={({ id }) => id}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          problem && edits.length > 0 ? <Notice tone="warning" message={problem} /> : null
        }
        ListEmptyComponent={
          problem ? (
            <EmptyState art="error" title={t('common:loadFailed')} message={problem} />
          ) : (
            <EmptyState art="done" title={t('empty.title')} message={t('empty.message')} />
          )
        }
        renderSectionHeader={({ section: { key, data } }) => (
          <SectionHeading
            title={t(`groups.${key}`)}
            action={<Badge {...GROUP_BADGES[key]} label={format.formatNumber(data.length)} />}
          />
        )}
        renderItem={({ item }) => (
          <EditCard
            queuedEdit={item}
            propertyName={getPropertyName(item.edit.propertyId)}
            nowMs={nowMs}
            onRetry={() => editQueue.retryEdit(item.id).catch(showFailure)}
            onDiscard={() => setDiscardEditId(item.id)}
          />
        )}
      />
      <ConfirmDialog
        isVisible={edits.some(({ id }) => id === discardEditId)}
        isDestructive
        icon="trash-outline"
        title={t('discard.title')}
        message={t(discardedCount > 1 ? 'discard.messageWithLaterEdits' : 'discard.message')}
        confirmLabel={t('common:actions.discard')}
        onConfirm={confirmDiscard}
        onCancel={() => setDiscardEditId(null)}
      />
    </Screen>
  );
}

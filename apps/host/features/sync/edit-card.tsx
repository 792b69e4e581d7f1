import { colors, radii, spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconDisc } from '@/components/icon-disc';
import { Notice } from '@/components/notice';
import { RemoteImage } from '@/components/remote-image';
import { Text } from '@/components/text';
import { TILE_ICONS } from '@/features/dashboard/tiles';
import { getItemId, type QueuedEdit, type Rejection } from '@/lib/edit-queue/edit';
import { canRetry } from '@/lib/edit-queue/queue-changes';
import { selectBlockingEdit } from '@/lib/edit-queue/sync-status';
import { useEditQueue } from '@/lib/edit-queue/use-edit-queue';
import { useFormat } from '@/lib/format';
import { getErrorCodeMessage, getFieldErrorMessage } from '@/lib/forms/error-messages';
import { usePhotoSource } from '@/lib/guide/use-image-source';

import { getEditorRoute } from './editor-route';
import { useEditDescription } from './use-edit-description';

const LEADING_SIZE = 44;
const WAITING_TEXT_LINES = 3;

interface Props {
  queuedEdit: QueuedEdit;
  /** Null if the property was deleted. Undefined while the properties list is not loaded. */
  propertyName: string | null | undefined;
  nowMs: number;
  onRetry: () => void;
  onDiscard: () => void;
}

function getRejectionMessage({ code, fieldErrors: [fieldError] }: Rejection): string {
  return fieldError ? getFieldErrorMessage(fieldError.code) : getErrorCodeMessage(code);
}

export function EditCard({
  queuedEdit,
  propertyName,
  nowMs,
  onRetry,
  onDiscard,
}: Props): ReactElement {
  const { id, edit, rejection, createdAt } = queuedEdit;
  const { t } = useTranslation(['sync', 'common', 'dashboard']);
  const format = useFormat();
  const { area, action, itemName, text, hasTarget } = useEditDescription(edit);
  const isSending = useEditQueue(({ sendingEditId }) => sendingEditId === id);
  const isBlocking = useEditQueue(selectBlockingEdit)?.id === id;
  const photoId = area === 'photos' ? getItemId(edit) : null;
  const photoSource = usePhotoSource(edit.propertyId, photoId, 'thumbnail');

  const areaName = area === 'property' ? t('propertyDetails') : t(`dashboard:tiles.${area}`);
  const title = itemName || areaName;
  const language = 'lang' in edit ? t(`common:languages.${edit.lang}`) : '';
  const time = isSending ? t('sending') : format.formatRelativeTime(createdAt, nowMs);
  const isPropertyDeleted = propertyName === null;
  const editorRoute = hasTarget && !isPropertyDeleted ? getEditorRoute(queuedEdit) : null;
  const getButtonProps = (key: 'edit' | 'retry' | 'discard') => ({
    size: 'small' as const,
    label: t(`common:actions.${key}`),
    'aria-label': `${t(`common:actions.${key}`)}: ${title}`,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {photoSource ? (
          <RemoteImage source={photoSource} placeholderIcon="image-outline" style={styles.photo} />
        ) : (
          <IconDisc
            name={area === 'property' ? 'home-outline' : TILE_ICONS[area]}
            size={LEADING_SIZE}
          />
        )}
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {propertyName !== undefined && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {propertyName ?? t('deletedProperty')}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {`${t(`actions.${action}`, { language })} · ${time}`}
          </Text>
        </View>
      </View>
      {text !== '' && (
        <View style={styles.quote}>
          {/* A failing edit may be the only copy of its text, so all of it can be read and copied. */}
          <Text
            selectable
            color="secondary"
            numberOfLines={rejection || isBlocking ? 0 : WAITING_TEXT_LINES}
          >
            {text}
          </Text>
        </View>
      )}
      {rejection && <Notice tone="error" message={getRejectionMessage(rejection)} />}
      {isBlocking && <Notice tone="warning" message={t('notices.blocking')} />}
      <View style={styles.actions}>
        {editorRoute && (
          <Button
            {...getButtonProps('edit')}
            variant="text"
            icon="create-outline"
            onPress={() => router.push(editorRoute)}
          />
        )}
        {rejection && canRetry(queuedEdit) && !isPropertyDeleted && (
          <Button {...getButtonProps('retry')} variant="text" icon="refresh" onPress={onRetry} />
        )}
        <Button
          {...getButtonProps('discard')}
          variant="dangerText"
          icon="trash-outline"
          disabled={isSending && !isBlocking}
          onPress={onDiscard}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: LEADING_SIZE, height: LEADING_SIZE, borderRadius: radii.md },
  titles: { flex: 1 },
  quote: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.background },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl2,
    marginTop: -spacing.sm,
  },
});

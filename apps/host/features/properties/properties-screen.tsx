import { LIMITS, type PropertySummary } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { SkeletonGroup } from '@/components/skeleton';
import { useListProps } from '@/components/use-list-props';
import { useNow } from '@/lib/format';
import { useProperties } from '@/lib/guide/use-properties';

import { PropertyCard, PropertyCardSkeleton } from './property-card';
import { matchesSearchQuery } from './text-matching';

/** A shorter list is quicker to scroll than to search. */
const MIN_SEARCHABLE_PROPERTY_COUNT = 8;

function openNewProperty(): void {
  router.push('/properties/new');
}

interface PropertyListProps {
  properties: PropertySummary[];
  isAtLimit: boolean;
  onRefresh: () => Promise<void>;
}

function PropertyList({ properties, isAtLimit, onRefresh }: PropertyListProps): ReactElement {
  const { t } = useTranslation('properties');
  const listProps = useListProps(onRefresh);
  const nowMs = useNow();
  const [query, setQuery] = useState('');
  const isSearchable = properties.length >= MIN_SEARCHABLE_PROPERTY_COUNT || query !== '';

  const header = (
    <View style={styles.header}>
      {isAtLimit && (
        <Notice tone="info" message={t('list.limit', { limit: LIMITS.maxPropertiesPerHost })} />
      )}
      <SearchField label={t('list.search')} value={query} onChangeText={setQuery} />
    </View>
  );
  const emptyState =
    properties.length === 0 ? (
      <EmptyState
        art="property"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), onPress: openNewProperty }}
      />
    ) : (
      <EmptyState art="search" title={t('list.noMatchTitle')} message={t('list.noMatchMessage')} />
    );

  return (
    <FlatList
      {...listProps}
      data={properties.filter(({ name, city }) => matchesSearchQuery(`${name} ${city}`, query))}
      keyExtractor={(property) => property.id}
      renderItem={({ item }) => <PropertyCard property={item} nowMs={nowMs} />}
      extraData={nowMs}
      initialNumToRender={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={isSearchable ? header : null}
      ListEmptyComponent={emptyState}
    />
  );
}

export function PropertiesScreen(): ReactElement {
  const { t } = useTranslation('properties');
  const { properties, error, refetch } = useProperties();
  const isAtLimit = (properties?.length ?? 0) >= LIMITS.maxPropertiesPerHost;

  function renderContent(): ReactElement {
    if (properties) {
      return <PropertyList properties={properties} isAtLimit={isAtLimit} onRefresh={refetch} />;
    }
    if (error) return <ErrorState title={t('list.errorTitle')} error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup>
        <PropertyCardSkeleton />
        <PropertyCardSkeleton />
        <PropertyCardSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <Screen
      isRoot
      scrollable={!properties}
      title={t('list.title')}
      headerRight={
        <IconButton
          variant="gold"
          icon="add"
          label={t('list.add')}
          disabled={isAtLimit}
          onPress={openNewProperty}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});

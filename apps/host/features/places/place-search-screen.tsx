import type { HostGuide } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { router } from 'expo-router';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { GuideBoundary } from '@/components/guide-boundary';
import { Screen } from '@/components/screen';
import { SearchField } from '@/components/search-field';
import { TypeAheadResults } from '@/components/type-ahead-results';

import { Attribution } from './attribution';
import { usePlaceSearch } from './place-queries';
import { SuggestionRow } from './suggestion-row';

function PlaceSearch({ guide }: { guide: HostGuide }): ReactElement {
  const { t } = useTranslation('places');
  const { id: propertyId, city } = guide.property;
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(propertyId, query);

  const footer = (
    <Button
      variant="secondary"
      size="small"
      icon="create-outline"
      label={t('search.addByHand')}
      onPress={() =>
        router.push({
          pathname: `/properties/${propertyId}/places/new`,
          params: { name: query.trim() },
        })
      }
    />
  );

  return (
    <Screen title={t('add')} scrollable={false} footer={footer}>
      <View style={styles.field}>
        <SearchField autoFocus label={t('search.label')} value={query} onChangeText={setQuery} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        <TypeAheadResults search={search} getText={(name) => t(`search.${name}`, { city })}>
          {(suggestions) => (
            <>
              <Card isPadded={false}>
                {suggestions.map((suggestion, index) => (
                  <Fragment key={suggestion.providerPlaceId}>
                    {index > 0 && <Divider />}
                    <SuggestionRow guide={guide} suggestion={suggestion} />
                  </Fragment>
                ))}
              </Card>
              <Attribution places={suggestions} />
            </>
          )}
        </TypeAheadResults>
      </ScrollView>
    </Screen>
  );
}

export function PlaceSearchScreen(): ReactElement {
  const { t } = useTranslation('places');
  return <GuideBoundary title={t('add')}>{(guide) => <PlaceSearch guide={guide} />}</GuideBoundary>;
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg, paddingBottom: spacing.md },
  results: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});

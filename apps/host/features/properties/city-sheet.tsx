import type { CitySuggestion } from '@porchlight/api-client';
import { spacing } from '@porchlight/theme';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Divider } from '@/components/divider';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TypeAheadResults } from '@/components/type-ahead-results';

import { useCitySearch } from './use-city-search';

interface CityResultsProps {
  query: string;
  onSelect: (city: CitySuggestion) => void;
}

function CityResults({ query, onSelect }: CityResultsProps): ReactElement {
  const { t } = useTranslation('properties');
  const search = useCitySearch(query);

  return (
    <TypeAheadResults search={search} getText={(name) => t(`city.${name}`)}>
      {(cities) => (
        <>
          <Card isPadded={false}>
            {cities.map((city, index) => (
              <Fragment key={`${city.name} ${city.lat} ${city.lng}`}>
                {index > 0 && <Divider />}
                <ListRow
                  icon="location-outline"
                  title={city.name}
                  subtitle={[city.region, city.country].filter(Boolean).join(', ')}
                  trailing={null}
                  onPress={() => onSelect(city)}
                />
              </Fragment>
            ))}
          </Card>
          <Text variant="caption" color="muted" align="center">
            {t('city.attribution')}
          </Text>
        </>
      )}
    </TypeAheadResults>
  );
}

function CitySearchForm({ onSelect }: Pick<CityResultsProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation('properties');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField autoFocus label={t('city.search')} value={query} onChangeText={setQuery} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        <CityResults query={query} onSelect={onSelect} />
      </ScrollView>
    </>
  );
}

interface Props {
  isVisible: boolean;
  onSelect: (city: CitySuggestion) => void;
  onClose: () => void;
}

export function CitySheet({ isVisible, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('properties');
  return (
    <Sheet isVisible={isVisible} title={t('city.label')} scrollable={false} onClose={onClose}>
      <CitySearchForm onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, gap: spacing.md },
});

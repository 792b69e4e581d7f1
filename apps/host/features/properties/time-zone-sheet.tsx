import { colors, radii } from '@porchlight/theme';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/choice-row';
import { Divider } from '@/components/divider';
import { EmptyState } from '@/components/empty-state';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';
import { useNow } from '@/lib/format';
import { formatUtcOffset, getTimeZoneCity, listTimeZones } from '@/lib/time-zones';

import { matchesSearchQuery } from './text-matching';

interface TimeZoneListProps {
  value: string;
  onSelect: (timeZone: string) => void;
}

function getRegion(timeZone: string): string {
  return timeZone.split('/', 1).join('');
}

/** Lists `selectedZone` first, then the rest of its region, where a correction usually lies. */
function sortTimeZones(selectedZone: string): string[] {
  const isInRegion = (zone: string) => getRegion(zone) === getRegion(selectedZone);
  const zones = listTimeZones();
  return [...new Set([selectedZone, ...zones.filter(isInRegion), ...zones])];
}

function TimeZoneList({ value, onSelect }: TimeZoneListProps): ReactElement {
  const { t } = useTranslation('properties');
  const nowMs = useNow();
  const [query, setQuery] = useState('');
  // The order is fixed while the sheet is open, so that no row moves when one is chosen.
  const [zones] = useState(() => sortTimeZones(value));
  const matchingZones = useMemo(
    () => zones.filter((zone) => matchesSearchQuery(zone.replaceAll('_', ' '), query)),
    [query, zones],
  );

  return (
    <>
      <SearchField label={t('timeZone.search')} value={query} onChangeText={setQuery} />
      {matchingZones.length === 0 ? (
        <EmptyState
          art="search"
          title={t('timeZone.noMatchTitle')}
          message={t('timeZone.noMatch')}
        />
      ) : (
        <FlatList
          data={matchingZones}
          keyExtractor={(zone) => zone}
          renderItem={({ item: zone }) => (
            <ChoiceRow
              role="radio"
              title={getTimeZoneCity(zone)}
              subtitle={`${zone} · ${formatUtcOffset(nowMs, zone)}`}
              isChecked={zone === value}
              onPress={() => onSelect(zone)}
            />
          )}
          ItemSeparatorComponent={Divider}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          windowSize={7}
          style={styles.list}
        />
      )}
    </>
  );
}

interface Props extends TimeZoneListProps {
  isVisible: boolean;
  onClose: () => void;
}

export function TimeZoneSheet({ isVisible, onClose, ...listProps }: Props): ReactElement {
  const { t } = useTranslation('properties');
  return (
    <Sheet isVisible={isVisible} title={t('timeZone.label')} scrollable={false} onClose={onClose}>
      <TimeZoneList {...listProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});

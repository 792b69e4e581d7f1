import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Carousel } from '../../components/carousel';
import { getButtonTextColor, TvButton } from '../../components/tv-button';
import { TvIcon } from '../../components/tv-icon';
import { TvText } from '../../components/tv-text';
import { useGuideContext } from '../../guide-context';
import { findFocusedIndex } from '../../navigation/list-focus';
import { tvRadii } from '../../tv-tokens';
import type { MenuEntry } from './menu-entries';

const WIDE_COLUMN_COUNT = 5;
const NARROW_COLUMN_COUNT = 6;
/** A word that a narrow tile would have to break, as German and Dutch have many. */
const LONG_WORD_PATTERN = /[^\s-]{14}/;

export function Menu({
  entries,
  focusedId,
}: {
  entries: MenuEntry[];
  focusedId: string;
}): ReactElement {
  const hasWideTiles =
    entries.length <= WIDE_COLUMN_COUNT ||
    entries.some(({ label }) => LONG_WORD_PATTERN.test(label));

  return (
    <Carousel
      items={entries}
      focusedIndex={findFocusedIndex(entries, focusedId)}
      columnCount={hasWideTiles ? WIDE_COLUMN_COUNT : NARROW_COLUMN_COUNT}
      renderItem={(entry) => <MenuTile entry={entry} isFocused={entry.id === focusedId} />}
    />
  );
}

function MenuTile({ entry, isFocused }: { entry: MenuEntry; isFocused: boolean }) {
  const { onPageChange } = useGuideContext();
  return (
    <TvButton
      aria-label={entry.label}
      isFocused={isFocused}
      style={styles.tile}
      onPress={() => onPageChange(entry.page)}
    >
      <TvIcon name={entry.icon} size={40} color={isFocused ? colors.navy : colors.gold} />
      <TvText
        variant="label"
        color={getButtonTextColor(isFocused)}
        numberOfLines={2}
        style={styles.label}
      >
        {entry.label}
      </TvText>
    </TvButton>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: 168,
    justifyContent: 'space-between',
    paddingHorizontal: 22,
    paddingVertical: 20,
    borderRadius: tvRadii.tile,
  },
  label: { lineHeight: 33 },
});

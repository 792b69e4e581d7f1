import { colors } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Carousel } from '../../components/carousel';
import { getButtonTextColor, TvButton } from '../../components/tv-button';
import { TvIcon } from '../../components/tv-icon';
import { TvText } from '../../components/tv-text';
import { useGuideContext } from '../../guide-context';
import { findFocusedIndex } from '../../navigation/list-focus';
import { canvas, CONTENT_WIDTH, tvRadii } from '../../tv-tokens';
import type { MenuEntry } from './menu-entries';

const GAP = 20;
const MAX_TILE_WIDTH = 300;
const MAX_FITTING_TILE_COUNT = 7;
/** When the tiles do not fit, a partly visible one shows that the row continues. */
const SCROLLING_TILE_COUNT = 6.55;
/** Room around the tiles, so that the scrolling row does not clip the focus glow. */
const GLOW_MARGIN = 40;

type MenuProps = { entries: MenuEntry[]; languageEntry: MenuEntry; focusedId: string };

/** The row of pages. The language tile stays in view, for a guest who cannot read the others. */
export function Menu({ entries, languageEntry, focusedId }: MenuProps): ReactElement {
  const isScrolling = entries.length + 1 > MAX_FITTING_TILE_COUNT;
  const visibleTileCount = isScrolling ? SCROLLING_TILE_COUNT : entries.length + 1;
  const tileWidth = Math.min(MAX_TILE_WIDTH, (CONTENT_WIDTH + GAP) / visibleTileCount - GAP);
  const focusedIndex =
    focusedId === languageEntry.id ? entries.length - 1 : findFocusedIndex(entries, focusedId);

  function renderTile(entry: MenuEntry) {
    return (
      <MenuTile key={entry.id} entry={entry} width={tileWidth} isFocused={entry.id === focusedId} />
    );
  }

  return (
    <View style={styles.menu}>
      {isScrolling ? (
        <View style={styles.scrollingRow}>
          <Carousel
            items={entries}
            firstVisibleIndex={Math.max(0, focusedIndex - 3)}
            itemWidth={tileWidth}
            gap={GAP}
            renderItem={renderTile}
            contentStyle={styles.scrollingContent}
          />
        </View>
      ) : (
        entries.map(renderTile)
      )}
      {renderTile(languageEntry)}
    </View>
  );
}

function MenuTile({
  entry,
  width,
  isFocused,
}: {
  entry: MenuEntry;
  width: number;
  isFocused: boolean;
}) {
  const { onPageChange } = useGuideContext();
  return (
    <TvButton
      aria-label={entry.label}
      isFocused={isFocused}
      style={[styles.tile, { width }]}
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
  menu: { flexDirection: 'row', gap: GAP },
  scrollingRow: { flex: 1, marginVertical: -GLOW_MARGIN, marginLeft: -canvas.marginX },
  scrollingContent: { paddingVertical: GLOW_MARGIN, paddingLeft: canvas.marginX },
  tile: {
    height: 156,
    justifyContent: 'space-between',
    paddingHorizontal: 22,
    paddingVertical: 20,
    borderRadius: tvRadii.tile,
  },
  label: { lineHeight: 33 },
});

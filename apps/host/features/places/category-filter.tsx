import { getCategoryLabel } from '@porchlight/guide-view';
import { colors, fonts, fontSizes, radii, sizes, spacing } from '@porchlight/theme';
import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useLanguage } from '@/lib/i18n';

import { PLACE_CATEGORIES, type PlaceFilter } from './place-categories';

const FILTERS: readonly PlaceFilter[] = ['all', ...PLACE_CATEGORIES];
const TRACK_COLOR = '#ECE8DF';
/** The mean advance of Inter SemiBold in mixed-case text, per point of font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

const FONT = { fontFamily: fonts.medium, fontSize: fontSizes.sm, color: colors.text };
const ACTIVE_FONT = {
  ...FONT,
  fontFamily: fonts.semibold,
  // The library's default is bold, for which Android would leave the bundled font.
  fontWeight: 'normal',
  color: colors.textOnNavy,
} as const;

/** Fits the longest label, and cuts the last visible segment in half to show that more follow. */
function computeSegmentWidth(labels: string[], fontScale: number, visibleWidth: number): number {
  const labelLength = Math.max(...labels.map((label) => label.length));
  const minWidth = labelLength * FONT.fontSize * fontScale * CHARACTER_WIDTH_RATIO + spacing.md;
  if (minWidth * labels.length <= visibleWidth) return minWidth;
  const visibleCount = Math.floor(visibleWidth / minWidth - 0.5) + 0.5;
  return visibleCount < 1 ? minWidth : visibleWidth / visibleCount;
}

interface Props {
  value: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}

/** The library's segments are equally wide, so on a phone the control scrolls sideways. */
export function CategoryFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  const labels = FILTERS.map((filter) =>
    filter === 'all' ? t('filter.all') : getCategoryLabel(filter, language),
  );
  const segmentWidth = computeSegmentWidth(labels, fontScale, windowWidth - spacing.lg);
  const selectedIndex = FILTERS.indexOf(value);

  const centeringOffset = spacing.lg + (selectedIndex + 0.5) * segmentWidth - windowWidth / 2;
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(centeringOffset, 0) });
  }, [centeringOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        values={labels}
        // On Android the library uses a segment's test id as its accessible name.
        testIDS={labels}
        accessibilityHintSeperator={t('filter.positionSeparator')}
        selectedIndex={selectedIndex}
        onChange={({ nativeEvent }) => onChange(FILTERS[nativeEvent.selectedSegmentIndex] ?? 'all')}
        appearance="light"
        backgroundColor={TRACK_COLOR}
        tintColor={colors.navy}
        fontStyle={FONT}
        activeFontStyle={ACTIVE_FONT}
        tabStyle={styles.segment}
        sliderStyle={styles.slider}
        style={[styles.control, { width: segmentWidth * FILTERS.length }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, zIndex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  control: { flexGrow: 1, height: sizes.touchTarget, borderRadius: radii.md },
  segment: { height: sizes.touchTarget },
  slider: { borderRadius: radii.md - spacing.xxs },
});

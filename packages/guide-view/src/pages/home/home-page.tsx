import type { Occasion } from '@porchlight/api-client';
import { colors } from '@porchlight/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OCCASION_THEMES } from '../../artwork/occasion-themes';
import { Header } from '../../components/header';
import { IconDisc } from '../../components/icon-disc';
import { PillButton } from '../../components/tv-button';
import { TvText } from '../../components/tv-text';
import { OCCASION_ICONS } from '../../content/icons';
import { selectShownSections } from '../../content/sections';
import { useGuideContext } from '../../guide-context';
import { getLabel } from '../../i18n/labels';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { getHomeItemId, type GuidePage } from '../../navigation/guide-page';
import { applyOpacity, canvas, TEXT_SCRIM_OPACITY } from '../../tv-tokens';
import { selectGreeting } from './greeting';
import { Menu } from './menu';
import { listMenuEntries } from './menu-entries';
import { useHomeFocus } from './use-home-focus';
import { WifiCard } from './wifi-card';

const LANGUAGE_PAGE: GuidePage = { name: 'language' };
const SCRIM_FADE_HEIGHT = 260;

type HomePageProps = { focusedId?: string; occasion: Occasion | null; hasPhoto: boolean };

export function HomePage({ focusedId, occasion, hasPhoto }: HomePageProps): ReactElement {
  const { guide, language, onPageChange } = useGuideContext();
  const sections = selectShownSections(guide.sections);
  const wifi = sections.find((section) => section.kind === 'wifi');
  const welcome = sections.find((section) => section.kind === 'welcome');
  const { title, excerpt, fullTextPage } = selectGreeting(occasion, welcome, language);
  const theme = occasion && OCCASION_THEMES[occasion.type];
  // Without a photo to keep in view, an occasion's text may take more of the screen.
  const isPoster = occasion !== null && !hasPhoto;

  const entries = listMenuEntries(guide, language, occasion !== null);
  const focusedPage = useHomeFocus(
    [[LANGUAGE_PAGE], fullTextPage ? [fullTextPage] : [], entries.map((entry) => entry.page)],
    focusedId,
  );

  return (
    <View style={styles.page}>
      <View style={styles.greetingRow}>
        <View style={styles.greeting}>
          {hasPhoto && <TextScrim color={theme?.dark ?? colors.navyDark} />}
          {isPoster && (
            <IconDisc name={OCCASION_ICONS[occasion.type]} size={84} color={theme?.accent} />
          )}
          <TvText role="heading" variant={selectTitleVariant(title, isPoster)}>
            {title}
          </TvText>
          {excerpt !== '' && <TvText>{excerpt}</TvText>}
          {fullTextPage && (
            <PillButton
              label={getLabel('home.readMore', language)}
              icon="reader-outline"
              isFocused={focusedPage === fullTextPage}
              style={styles.readMore}
              onPress={() => onPageChange(fullTextPage)}
            />
          )}
        </View>
        {wifi && <WifiCard section={wifi} />}
      </View>
      {entries.length > 0 && <Menu entries={entries} focusedId={getHomeItemId(focusedPage)} />}
      <Header>
        <PillButton
          label={LANGUAGE_NAMES[language]}
          icon="language"
          hitSlop={64}
          isFocused={focusedPage === LANGUAGE_PAGE}
          onPress={() => onPageChange(LANGUAGE_PAGE)}
        />
      </Header>
    </View>
  );
}

/** A longer title gets a smaller size, so that the greeting stays below the header. */
function selectTitleVariant(title: string, isPoster: boolean) {
  if (title.length <= (isPoster ? 32 : 19)) return 'display';
  return title.length <= 48 ? 'title' : 'titleSmall';
}

/** Darkens the photo from just above its parent down, so a short greeting hides less of it. */
function TextScrim({ color }: { color: string }) {
  const textScrim = applyOpacity(color, TEXT_SCRIM_OPACITY);
  return (
    <View style={styles.scrim}>
      <LinearGradient
        colors={[
          applyOpacity(color, 0),
          applyOpacity(color, 0.1),
          applyOpacity(color, 0.54),
          textScrim,
        ]}
        locations={[0, 0.28, 0.8, 1]}
        style={styles.scrimFade}
      />
      <LinearGradient colors={[textScrim, applyOpacity(color, 0.94)]} style={styles.scrimBody} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 44,
    paddingHorizontal: canvas.marginX,
    paddingBottom: canvas.marginY,
  },
  greetingRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  greeting: { width: 1010, gap: 16 },
  readMore: { alignSelf: 'flex-start', marginTop: 8 },
  // Oversized on the sides and below, so that no edge shows while the content is shifted.
  scrim: {
    position: 'absolute',
    top: 20 - SCRIM_FADE_HEIGHT,
    bottom: -300,
    left: -2 * canvas.marginX,
    width: canvas.width + 2 * canvas.marginX,
    pointerEvents: 'none',
  },
  scrimFade: { height: SCRIM_FADE_HEIGHT },
  scrimBody: { flex: 1 },
});

import { radii, shadows, spacing } from '@porchlight/theme';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BackButton } from '@/components/back-button';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FadeIn } from '@/components/fade-in';
import { NavyGradient } from '@/components/navy-gradient';
import { OfflineNotice } from '@/components/offline-notice';
import { SurfaceProvider } from '@/components/surface';
import { Text } from '@/components/text';

/** Room under the last field for the submit button, so that it stays above the keyboard. */
const SUBMIT_BUTTON_MARGIN = 150;
/** Below this window height the logo shrinks, so that the whole form is in view. */
const COMPACT_HEIGHT = 700;

function Brand(): ReactElement {
  const { t } = useTranslation('auth');
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <FadeIn style={styles.brand}>
      <Image
        source={require('@/assets/splash-icon.png')}
        accessibilityLabel=""
        style={isCompact ? styles.compactLogo : styles.logo}
      />
      <Text variant={isCompact ? 'title' : 'display'}>Porchlight</Text>
      {!isCompact && (
        <Text color="secondary" align="center">
          {t('tagline')}
        </Text>
      )}
    </FadeIn>
  );
}

interface Props {
  title: string;
  intro?: string;
  hasBackButton?: boolean;
  onBack?: () => void;
  /** The line under the card that offers another way forward. */
  alternative?: { prompt: string; label: string; onPress: () => void; isLoading?: boolean };
  children: ReactNode;
}

/** The navy screen with a translucent card that every signed-out screen uses. */
export function AuthScaffold({
  title,
  intro,
  hasBackButton = false,
  onBack,
  alternative,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <SurfaceProvider value="navy">
      <NavyGradient />
      <SafeAreaView style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={SUBMIT_BUTTON_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Brand />
          <FadeIn delayMs={80} style={styles.form}>
            <Card style={styles.card}>
              <View style={styles.heading}>
                <Text variant="title" color="accent">
                  {title}
                </Text>
                {intro !== undefined && <Text color="secondary">{intro}</Text>}
              </View>
              <OfflineNotice message={t('needsConnection')} />
              {children}
            </Card>
            {alternative && (
              <View style={styles.alternative}>
                <Text variant="caption" color="secondary">
                  {alternative.prompt}
                </Text>
                <Button
                  variant="text"
                  size="small"
                  label={alternative.label}
                  isLoading={alternative.isLoading}
                  onPress={alternative.onPress}
                />
              </View>
            )}
          </FadeIn>
          {hasBackButton && (
            <View style={styles.backButton}>
              <BackButton onPress={onBack} />
            </View>
          )}
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </SurfaceProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl2,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
  },
  backButton: { position: 'absolute', top: 6, left: 6 },
  brand: { alignItems: 'center' },
  logo: { width: 150, height: 150, marginTop: -spacing.lg, marginBottom: -spacing.xs },
  compactLogo: { width: 64, height: 64, marginTop: -spacing.sm },
  form: { width: '100%', maxWidth: 440, gap: spacing.md },
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
  heading: { gap: spacing.xs },
  alternative: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
  },
});

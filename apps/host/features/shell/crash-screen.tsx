import { colors, spacing } from '@porchlight/theme';
import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/empty-state';

/** The error boundary's screen. The session and the edit queue live above it and are unaffected. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          art="error"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('actions.retry'), icon: 'refresh', onPress: retry }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.lg },
});

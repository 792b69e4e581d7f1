import { colors, radii, spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useServices } from '@/lib/services/services-context';

/** Shows the address at which the server serves the kiosk app. */
export function TvAddressCard(): ReactElement {
  const { t } = useTranslation('kiosk');
  const { apiUrl } = useServices();
  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('address.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('address.message')}
        </Text>
      </View>
      <View style={styles.address}>
        <Text selectable variant="mono" color="accent" align="center">
          {`${apiUrl}/tv`}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xxs },
  address: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.accentTint },
});

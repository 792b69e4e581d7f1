import { colors, fonts, fontSizes, spacing } from '@porchlight/theme';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { playTapHaptic } from '@/lib/haptics';

const ICON_AREA_HEIGHT = 44;
const LABEL_LINE_HEIGHT = 16;

interface TabIconProps {
  name: 'home' | 'person';
  isFocused: boolean;
}

function TabIcon({ name, isFocused }: TabIconProps): ReactElement {
  return isFocused ? (
    <Icon name={name} size={24} tint={colors.gold} />
  ) : (
    <Icon name={`${name}-outline`} size={24} tint={colors.textOnNavySecondary} />
  );
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS does not scale a tab's label. It shows an enlarged copy on a long press.
  const labelHeight = LABEL_LINE_HEIGHT * (Platform.OS === 'ios' ? 1 : fontScale);
  return (
    <Tabs
      screenListeners={{ tabPress: playTapHaptic }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.gold,
        tabBarInactiveTintColor: colors.textOnNavySecondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: ICON_AREA_HEIGHT + labelHeight + insets.bottom }],
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: t('tabs.properties'),
          tabBarIcon: ({ focused }) => <TabIcon name="home" isFocused={focused} />,
        }}
      />
      <Tabs.Screen
        name="account"
        options={{
          title: t('tabs.account'),
          tabBarIcon: ({ focused }) => <TabIcon name="person" isFocused={focused} />,
        }}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xxs, borderTopWidth: 0, backgroundColor: colors.tabBar },
  label: { fontFamily: fonts.semibold, fontSize: fontSizes.xs, lineHeight: LABEL_LINE_HEIGHT },
});

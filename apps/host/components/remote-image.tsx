import { colors, motion } from '@porchlight/theme';
import { Image, type ImageContentFit, type ImageSource } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/lib/connectivity/use-is-online';

import { Landscape } from './art/landscape';
import { Icon, type IconName } from './icon';

const PLACEHOLDER_GRADIENT = [colors.accentTint, '#EBDBA4'] as const;

export interface RemoteImageProps {
  /** From the hooks in `lib/guide/use-image-source`. Without one, the placeholder shows. */
  source: ImageSource | null | undefined;
  /** Omit it for a decorative picture. */
  alt?: string;
  contentFit?: ImageContentFit;
  /** The placeholder's icon. Without one, the placeholder is a drawn landscape. */
  placeholderIcon?: IconName;
  /** Varies the landscape's colours, so that neighbours in a list differ. */
  placeholderSeed?: string;
  style?: StyleProp<ViewStyle>;
}

function IconPlaceholder({ icon }: { icon: IconName }): ReactElement {
  return (
    <LinearGradient colors={PLACEHOLDER_GRADIENT} style={[StyleSheet.absoluteFill, styles.center]}>
      <Icon name={icon} size={28} tint={colors.accentText} />
    </LinearGradient>
  );
}

/** A picture from the API, with a placeholder if there is none or it cannot be loaded. */
export function RemoteImage({
  source,
  alt = '',
  contentFit = 'cover',
  placeholderIcon,
  placeholderSeed,
  style,
}: RemoteImageProps): ReactElement {
  const isOnline = useIsOnline();
  // A failure holds only for the connection state that it happened in, so reconnecting retries.
  const attemptKey = `${isOnline} ${source?.uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const placeholder = placeholderIcon ? (
    <IconPlaceholder icon={placeholderIcon} />
  ) : (
    <Landscape seed={placeholderSeed} />
  );

  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.loading, style]}>
      {!source || attemptKey === failedAttemptKey ? (
        placeholder
      ) : (
        <Image
          source={source}
          accessible={alt !== ''}
          accessibilityLabel={alt}
          contentFit={contentFit}
          transition={motion.fastMs}
          onLoad={() => setFailedAttemptKey(undefined)}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  loading: { backgroundColor: colors.border },
  center: { alignItems: 'center', justifyContent: 'center' },
});

import { spacing } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from './art/illustration';
import { Button } from './button';
import { FadeIn } from './fade-in';
import type { IconName } from './icon';
import { Text } from './text';

interface Props {
  art: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void; disabled?: boolean };
}

/** Fills the free space of its parent, centered. */
export function EmptyState({ art, title, message, action }: Props): ReactElement {
  return (
    <FadeIn style={styles.container}>
      <Illustration name={art} />
      <Text variant="title" align="center" style={[styles.stretched, styles.title]}>
        {title}
      </Text>
      <Text color="secondary" align="center" style={styles.stretched}>
        {message}
      </Text>
      {action && <Button {...action} style={[styles.stretched, styles.action]} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  stretched: { width: '100%', maxWidth: 360 },
  title: { marginTop: spacing.lg },
  action: { marginTop: spacing.lg },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../content/icons';
import { IconDisc } from './icon-disc';
import { TvText } from './tv-text';

const MAX_LARGE_TITLE_LENGTH = 26;

export function PageTitle({ icon, title }: { icon: IconName; title: string }): ReactElement {
  return (
    <View style={styles.row}>
      <IconDisc name={icon} />
      <TvText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'titleSmall' : 'title'}
        style={styles.title}
      >
        {title}
      </TvText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 28 },
  title: { flexShrink: 1 },
});

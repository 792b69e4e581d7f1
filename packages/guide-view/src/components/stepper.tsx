import { radii } from '@porchlight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGuideContext } from '../guide-context';
import { getLabel } from '../i18n/labels';
import { useRemoteKeys } from '../navigation/remote-keys';
import { tvColors } from '../tv-tokens';
import { IconButton } from './tv-button';
import { TvText } from './tv-text';

type StepperProps = { index: number; count: number; onStep: (step: 1 | -1) => void };

/** Shows the position in a set of pictures, and steps by its buttons or the Left and Right keys. */
export function Stepper({ index, count, onStep }: StepperProps): ReactElement {
  const { language } = useGuideContext();
  useRemoteKeys({ left: () => onStep(-1), right: () => onStep(1) });

  return (
    <View style={styles.stepper}>
      <IconButton
        label={getLabel('navigation.previous', language)}
        icon="chevron-back"
        onPress={() => onStep(-1)}
      />
      <TvText variant="label" style={styles.position}>
        {getLabel('navigation.position', language, { position: index + 1, total: count })}
      </TvText>
      <IconButton
        label={getLabel('navigation.next', language)}
        icon="chevron-forward"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    borderRadius: radii.full,
    backgroundColor: tvColors.glass,
  },
  position: { fontVariant: ['tabular-nums'] },
});

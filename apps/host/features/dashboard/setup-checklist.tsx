import { colors, radii, sizes, spacing } from '@porchlight/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';

import type { SetupStep } from './setup-steps';

/** The collapsed checklist leaves the first tiles on screen. */
const COLLAPSED_STEP_COUNT = 3;

interface StepRowProps {
  step: SetupStep;
  onPress: () => void;
}

function StepRow({ step, onPress }: StepRowProps): ReactElement {
  const { t } = useTranslation('dashboard');
  const label = t(`setup.steps.${step.name}`);
  return (
    <Touchable
      aria-label={step.isDone ? t('setup.doneStep', { step: label }) : label}
      onPress={onPress}
      style={styles.step}
    >
      <Icon
        name={step.isDone ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={step.isDone ? 'success' : 'muted'}
      />
      <Text color={step.isDone ? 'muted' : 'primary'} style={styles.fill}>
        {label}
      </Text>
      {!step.isDone && <Icon name="chevron-forward" size={18} color="muted" />}
    </Touchable>
  );
}

interface Props {
  steps: SetupStep[];
  onOpenStep: (step: SetupStep) => void;
}

export function SetupChecklist({ steps, onOpenStep }: Props): ReactElement {
  const { t } = useTranslation('dashboard');
  const [isExpanded, setIsExpanded] = useState(false);
  const openSteps = steps.filter((step) => !step.isDone);
  const doneCount = steps.length - openSteps.length;
  const shownSteps = isExpanded ? steps : openSteps.slice(0, COLLAPSED_STEP_COUNT);

  return (
    <Card style={styles.card}>
      <SectionHeading
        title={t('setup.title')}
        action={
          <Text variant="captionStrong" color="accent">
            {t('setup.progress', { doneCount, stepCount: steps.length })}
          </Text>
        }
      />
      <View aria-hidden style={styles.progress}>
        {steps.map((step, index) => (
          <View key={step.name} style={[styles.segment, index < doneCount && styles.doneSegment]} />
        ))}
      </View>
      <View>
        {shownSteps.map((step) => (
          <StepRow key={step.name} step={step} onPress={() => onOpenStep(step)} />
        ))}
        <Button
          variant="text"
          size="small"
          label={t(isExpanded ? 'setup.collapse' : 'setup.expand')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: spacing.xs },
  progress: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  doneSegment: { backgroundColor: colors.gold },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});

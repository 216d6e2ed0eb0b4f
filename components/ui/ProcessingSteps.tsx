import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { Text } from './Text';

export interface ProcessingStep {
  label: string;
  status: 'pending' | 'running' | 'done' | 'failed';
  /** Shown at the row's end, such as "3 of 24". */
  detail?: string;
}

function StatusIcon({ status }: Pick<ProcessingStep, 'status'>) {
  switch (status) {
    case 'pending':
      return <Icon name="circle-outline" size={20} color="textSecondary" />;
    case 'running':
      return <Spinner />;
    case 'done':
      return <Icon name="check-circle" size={20} color="success" />;
    case 'failed':
      return <Icon name="alert-circle" size={20} color="error" />;
  }
}

interface ProcessingStepsProps {
  /** The progress bar's label for screen readers. */
  label: string;
  /** 0 to 1. */
  progress: number;
  steps: readonly ProcessingStep[];
}

export function ProcessingSteps({ label, progress, steps }: ProcessingStepsProps) {
  return (
    <Card>
      <ProgressBar label={label} progress={progress} />
      {steps.map((step) => (
        <View key={step.label} style={styles.row}>
          <StatusIcon status={step.status} />
          <Text
            preset={step.status === 'running' ? 'bodyStrong' : 'body'}
            color={step.status === 'pending' ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {step.label}
          </Text>
          {step.detail ? (
            <Text preset="small" color="textSecondary">
              {step.detail}
            </Text>
          ) : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});

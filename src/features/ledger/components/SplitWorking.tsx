import type { WorkingStep } from '@arba/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';
import { describeWorkingStep, type NamedPerson } from '../describeWorkingStep';

interface SplitWorkingProps {
  working: WorkingStep[];
  /** The people who may be named. */
  people: NamedPerson[];
}

/** A split's working as numbered sentences. */
export function SplitWorking({ working, people }: SplitWorkingProps): ReactNode {
  const styles = useStyles();
  const translator = useTranslation();
  return (
    <Column role="list">
      {working.map((step, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <View aria-hidden style={styles.number}>
            <Text variant="micro" color="accent" align="center">
              {index + 1}
            </Text>
          </View>
          <Text grow variant={step.step === 'equalShare' ? 'strong' : 'body'}>
            {describeWorkingStep(translator, step, people)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  number: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.tones.accent.fill,
  },
}));

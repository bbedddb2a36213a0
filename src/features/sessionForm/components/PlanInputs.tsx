import { LIMITS, estimateFullShareFils, parseAmount, type Rules } from '@arba/domain';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField, StepperField, type InputProps } from '@/components/inputs';
import { Row } from '@/components/ui';
import { formatDuration, useTranslation } from '@/i18n';

const DURATION_STEP_MIN = 15;

type UnlabelledProps<Value> = Omit<InputProps<Value>, 'label'>;

/** Fields side by side, or stacked where the screen is too narrow. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </Row>
  );
}

export function DurationField(props: UnlabelledProps<number>): ReactNode {
  const translator = useTranslation();
  return (
    <StepperField
      {...props}
      label={translator.t('sessionForm.duration')}
      min={LIMITS.minDurationMin}
      max={LIMITS.maxDurationMin}
      step={DURATION_STEP_MIN}
      formatValue={(minutes) => formatDuration(translator, minutes)}
    />
  );
}

export function CourtsField(props: UnlabelledProps<number>): ReactNode {
  const { t } = useTranslation();
  return (
    <StepperField {...props} label={t('sessionForm.courts')} min={1} max={LIMITS.sessionCourts} />
  );
}

interface CourtCostFieldProps extends UnlabelledProps<string> {
  courts: number;
  rules: Rules;
}

/** The cost of all courts, with what it comes to for each player. */
export function CourtCostField({ courts, rules, ...field }: CourtCostFieldProps): ReactNode {
  const { t } = useTranslation();
  const cost = parseAmount(field.value);
  const hint = cost.ok
    ? t('sessions.shareWhenFull', {
        shareFils: estimateFullShareFils({ courts, rules, courtCostFils: cost.value }),
      })
    : t('sessionForm.costHint');
  return <AmountField {...field} label={t('sessionForm.cost')} hint={hint} />;
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: 150 } });

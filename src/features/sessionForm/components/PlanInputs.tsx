import { LIMITS, estimateFullShareFils, parseAmount, type Rules } from '@arba/domain';
import type { ReactNode } from 'react';
import { AmountField, StepperField, type InputProps } from '@/components/inputs';
import { formatDuration, useTranslation } from '@/i18n';

const DURATION_STEP_MIN = 15;

type UnlabelledProps<Value> = Omit<InputProps<Value>, 'label'>;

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

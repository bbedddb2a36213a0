import type { ReactNode } from 'react';
import { IconButton, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';
import { Field, type InputProps } from './Field';

interface StepperFieldProps extends InputProps<number> {
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function StepperField({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  ...field
}: StepperFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { label } = field;
  return (
    <Field {...field}>
      <Row role="group" aria-label={label} gap="xs" style={styles.track}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text grow variant="strong" align="center" aria-live="polite">
          {formatValue(value)}
        </Text>
        <IconButton
          icon="plus"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}

const useStyles = createStyles((palette) => ({
  track: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: palette.inset },
}));

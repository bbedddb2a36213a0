import type { ReactNode } from 'react';
import { Field } from '@/components/inputs';
import { Row, Text, Touchable } from '@/components/ui';
import { useTranslation } from '@/i18n';
import { RADIUS, createStyles } from '@/theme';

const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;

interface LevelFieldProps {
  value: number;
  onChange: (level: number) => void;
}

/** A scale from 1 to 7, with the meaning of the chosen level under it. */
export function LevelField({ value, onChange }: LevelFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const options = LEVELS.map((level) => ({
    level,
    description: t(`profileForm.levels.${level}`),
    isSelected: level === value,
  }));
  const hint = options.find((option) => option.isSelected)?.description;
  return (
    <Field label={t('profileForm.level')} hint={hint}>
      <Row gap="none" style={styles.scale} role="radiogroup" aria-label={t('profileForm.level')}>
        {options.map(({ level, description, isSelected }) => (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t('profileForm.levelTitle', { level })}: ${description}`}
            onPress={() => onChange(level)}
            style={[styles.step, isSelected && styles.selected]}
          >
            <Text variant="strong" color={isSelected ? 'onAccent' : 'text'}>
              {level}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((palette) => ({
  scale: {
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.inset,
  },
  step: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field - 1,
  },
  selected: { backgroundColor: palette.accent },
}));

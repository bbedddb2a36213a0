import type { profileSchema } from '@arba/domain';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { FormField, RadioField, TextField } from '@/components/inputs';
import type { ApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';

const LEVELS = [1, 2, 3, 4, 5, 6, 7] as const;

export function ProfileFields({
  form,
}: {
  form: ApiForm<z.output<typeof profileSchema>>;
}): ReactNode {
  const { t } = useTranslation();
  const levelOptions = LEVELS.map((level) => ({
    value: level,
    label: t('profileForm.levelTitle', { level }),
    description: t(`profileForm.levels.${level}`),
  }));
  return (
    <>
      <FormField form={form} name="displayName">
        {(field) => (
          <TextField
            {...field}
            label={t('profileForm.name')}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      </FormField>
      <FormField form={form} name="level">
        {(field) => (
          <RadioField<number> {...field} label={t('profileForm.level')} options={levelOptions} />
        )}
      </FormField>
    </>
  );
}

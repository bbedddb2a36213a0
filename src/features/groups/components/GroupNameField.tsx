import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '@/components/inputs';
import { useTranslation } from '@/i18n';

export function GroupNameField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t('groups.name')}
      placeholder={t('groups.nameExample')}
      autoCapitalize="words"
    />
  );
}

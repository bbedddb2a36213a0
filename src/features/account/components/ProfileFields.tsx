import type { ReactNode } from 'react';
import { FormField, TextField } from '@/components/inputs';
import { useTranslation } from '@/i18n';
import type { ProfileForm } from '../hooks/useProfileForm';
import { LevelField } from './LevelField';
import { PictureField } from './PictureField';

export function ProfileFields({ form }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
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
        {({ value, onChange }) => <LevelField value={value} onChange={onChange} />}
      </FormField>
      <FormField form={form} name="avatarId">
        {({ value, onChange }) => <PictureField avatarId={value} onChange={onChange} />}
      </FormField>
    </>
  );
}

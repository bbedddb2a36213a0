import { profileSchema } from '@arba/domain';
import type { ReactNode } from 'react';
import { ChipField, FormField, SubmitButton } from '@/components/inputs';
import { Button, Column, Screen, Text } from '@/components/ui';
import { ProfileFields } from '@/features/account/components/ProfileFields';
import { useProfileForm } from '@/features/account/hooks/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { useSignOut } from '../hooks/useSignOut';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const signOut = useSignOut();
  const form = useProfileForm();
  const roleOptions = profileSchema.shape.role.options.map((value) => ({
    value,
    label: t(`profileForm.roles.${value}`),
  }));
  return (
    <Screen
      title={t('profileForm.welcomeTitle')}
      subtitle={t('profileForm.welcomeSubtitle')}
      footer={<SubmitButton form={form} label={t('profileForm.start')} />}
    >
      <FormField form={form} name="role">
        {(field) => <ChipField {...field} label={t('profileForm.role')} options={roleOptions} />}
      </FormField>
      <ProfileFields form={form} />
      <Column gap="none" align="center">
        {email ? (
          <Text variant="caption" color="quiet" align="center">
            {t('auth.signedInAs', { email })}
          </Text>
        ) : null}
        <Button
          isCompact
          variant="plain"
          label={t('auth.changeAccount')}
          onPress={() => signOut('here')}
        />
      </Column>
    </Screen>
  );
}

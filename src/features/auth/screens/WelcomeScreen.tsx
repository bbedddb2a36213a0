import { profileSchema } from '@arba/domain';
import type { ReactNode } from 'react';
import { ChipField, FormField, SubmitButton } from '@/components/inputs';
import { Screen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';
import { ProfileFields } from '../components/ProfileFields';

export function WelcomeScreen(): ReactNode {
  const { t, locale } = useTranslation();
  const { auth } = useStores();
  const { displayName, level, avatarId, role } = useAccount();
  const updateMe = useApiCommand('updateMe');
  const form = useApiForm({
    schema: profileSchema,
    defaultValues: { displayName, level, avatarId, role },
    send: (profile) => updateMe.send({ body: { ...profile, locale } }),
    onSuccess: (user) => auth.setState({ user }),
  });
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
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/inputs';
import { Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { ProfileFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const goBack = useGoBack('/profile');
  const form = useProfileForm(() => {
    toast.showSuccess(t('profileForm.saved'));
    goBack();
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={t('profileForm.editTitle')}
      parentHref="/profile"
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <ProfileFields form={form} />
    </Screen>
  );
}

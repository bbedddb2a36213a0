import { profileSchema } from '@arba/domain';
import type { z } from 'zod';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useTranslation } from '@/i18n';
import { useStores } from '@/store/useStores';

export type ProfileForm = ApiForm<z.output<typeof profileSchema>>;

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const { locale } = useTranslation();
  const { auth } = useStores();
  const { displayName, level, avatarId, role } = useAccount();
  const updateMe = useApiCommand('updateMe');
  return useApiForm({
    schema: profileSchema,
    defaultValues: { displayName, level, avatarId, role },
    send: (profile) => updateMe.send({ body: { ...profile, locale } }),
    onSuccess(user) {
      auth.setState({ user });
      onSaved?.();
    },
  });
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from '@/i18n';
import type { ApiForm } from './useApiForm';
import { useConfirm } from './useConfirm';

/** Asks before the user leaves a screen whose form has unsaved input. */
export function useDiscardGuard<Input extends FieldValues, Output>({
  control,
}: ApiForm<Input, Output>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from '@/i18n';
import type { ApiForm } from './useApiForm';
import { useConfirm } from './useConfirm';

function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the user leaves a screen whose form has unsaved input. */
export function useDiscardGuard<Input extends FieldValues, Output>({
  control,
}: ApiForm<Input, Output>): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

/** Wraps a sheet's `onClose` so that it asks first while the sheet's form has unsaved input. */
export function useGuardedClose<Input extends FieldValues, Output>(
  { control }: ApiForm<Input, Output>,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control });
  return async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
}

import { useServices } from '@/core/services';
import { useTranslation } from '@/i18n';
import { useToast } from './useToast';

interface ShareActions {
  shareText: (text: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}

export function useShare(): ShareActions {
  const { sharing, clipboard } = useServices();
  const { t } = useTranslation();
  const toast = useToast();
  return {
    async shareText(text) {
      if ((await sharing.shareText(text)) === 'copied') toast.showSuccess(t('common.copied'));
    },
    async copyText(text) {
      await clipboard.writeText(text);
      toast.showSuccess(t('common.copied'));
    },
  };
}

import type { ApiFailure } from '@/core/api';
import { useTranslation } from '@/i18n';
import type { Toast } from '@/store/state';
import { useStores } from '@/store/useStores';

interface ToastActions {
  showToast: (toast: Toast) => void;
  showSuccess: (message: string, action?: Toast['action']) => void;
  showFailure: (failure: Pick<ApiFailure, 'code' | 'params'>) => void;
}

export function useToast(): ToastActions {
  const { overlays, services } = useStores();
  const { describeError } = useTranslation();
  const showToast = (toast: Toast): void => overlays.setState({ toast });
  return {
    showToast,
    showSuccess(message, action) {
      services.haptics.signalSuccess();
      showToast({ message, action, tone: 'success' });
    },
    showFailure: (failure) => showToast({ message: describeError(failure), tone: 'danger' }),
  };
}

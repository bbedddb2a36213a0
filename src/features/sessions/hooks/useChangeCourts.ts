import { countSurplusPlayers, getCourtChanges, type Session } from '@arba/domain';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface ChangeCourts {
  /** Keeps the cost per court, and asks first if players would lose their place. */
  changeCourts: (courts: number) => Promise<void>;
  isPending: boolean;
}

export function useChangeCourts(session: Session): ChangeCourts {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const updateSession = useApiCommand('updateSession');

  async function changeCourts(courts: number): Promise<void> {
    const surplusCount = countSurplusPlayers(session, courts);
    const isConfirmed =
      surplusCount === 0 ||
      (await confirm({
        title: t('sessions.admin.releaseTitle'),
        message: t('sessions.admin.demotionCount', { count: surplusCount }),
        confirmLabel: t('sessions.admin.releaseConfirm'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    const result = await updateSession.sendWithToast({
      params: { id: session.id },
      body: getCourtChanges(session, courts),
    });
    if (!result.ok) return;
    const costFils = result.value.courtCostFils;
    toast.showSuccess(t('sessions.admin.courtsChanged', { count: courts, costFils }));
  }
  return { changeCourts, isPending: updateSession.isPending };
}

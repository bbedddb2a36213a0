import { countSurplusPlayers, getCourtChanges, hasBookedCourts, type Session } from '@arba/domain';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

interface ChangeCourts {
  /** Keeps the cost per court. Asks first if players would lose a place, or the session its booking. */
  changeCourts: (courts: number) => Promise<void>;
  isPending: boolean;
}

export function useChangeCourts(session: Session): ChangeCourts {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const updateSession = useApiCommand('updateSession');

  async function confirmConsequences(courts: number): Promise<boolean> {
    const surplusCount = countSurplusPlayers(session, courts);
    const consequences = [
      surplusCount > 0 && t('sessions.admin.demotionCount', { count: surplusCount }),
      hasBookedCourts(session) && t('sessionForm.rebookWarning'),
    ].filter(Boolean);
    if (consequences.length === 0) return true;
    return confirm({
      title: t('sessions.admin.changeCourtsTitle', { count: courts }),
      message: consequences.join(' '),
      confirmLabel: t('sessions.admin.changeCourtsConfirm'),
      isDestructive: true,
    });
  }

  async function changeCourts(courts: number): Promise<void> {
    if (!(await confirmConsequences(courts))) return;
    const result = await updateSession.sendWithToast({
      params: { id: session.id },
      body: getCourtChanges(session, courts),
    });
    if (!result.ok) return;
    const costFils = result.value.courtCostFils;
    toast.showSuccess(t('sessions.admin.courtsAndCost', { count: courts, costFils }));
  }
  return { changeCourts, isPending: updateSession.isPending };
}

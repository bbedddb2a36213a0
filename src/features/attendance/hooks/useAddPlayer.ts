import { findSignup, type Person } from '@arba/domain';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';

/** Returns a function that adds a person to the session and says whether they got a place. */
export function useAddPlayer(sessionId: string): (person: Person) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const addPlayer = useApiCommand('addSessionPlayer');
  return async ({ id: userId, displayName: name }) => {
    const result = await addPlayer.sendWithToast({ params: { id: sessionId }, body: { userId } });
    if (!result.ok) return;
    const isOnStandby = findSignup(result.value, userId)?.status === 'standby';
    toast.showSuccess(t(isOnStandby ? 'attendance.addedToStandby' : 'attendance.added', { name }));
  };
}

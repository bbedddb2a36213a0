import type { ReminderSchedule } from '@arba/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useStores } from '@/store/useStores';

/** The server's schedule, without the sessions for which a drop is waiting in the outbox. */
export function useReminderSchedule(): ReminderSchedule | undefined {
  const { id: userId } = useAccount();
  const schedule = useApiQuery('getReminders', {}).data;
  const entries = useStore(useStores().outbox, (state) => state.entries);

  return useMemo(() => {
    function isBeingDropped(sessionId: string): boolean {
      const lastEntry = entries.findLast(
        (entry) => entry.userId === userId && entry.sessionId === sessionId,
      );
      return lastEntry?.action.type === 'drop';
    }
    if (!schedule) return undefined;
    return { ...schedule, sessions: schedule.sessions.filter(({ id }) => !isBeingDropped(id)) };
  }, [schedule, entries, userId]);
}

import { addDaysTo, toGstDate, toInstant } from '@arba/domain';
import { useEffect } from 'react';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { toFormInput, type SessionForm } from '../sessionFormValues';

/** A blank form is for tomorrow, so this reaches the same weekday of the previous week. */
const LOOKBACK_DAYS = 6;
const COPIED_FIELDS = ['clubId', 'durationMin', 'courts', 'courtCostFils'] as const;

/** Fills the unedited `COPIED_FIELDS` from the first session of `groupId` since `LOOKBACK_DAYS` ago. */
export function useGroupDefaults(
  { getFieldState, resetField }: SessionForm,
  groupId: string | undefined,
): void {
  const from = toInstant(addDaysTo(toGstDate(useNow()), -LOOKBACK_DAYS));
  const input = { query: { groupId, from, limit: 1 } };
  const recentSession = usePagedQuery('listSessions', input, { enabled: Boolean(groupId) })
    .data?.[0];

  useEffect(() => {
    if (!recentSession) return;
    const defaults = toFormInput(recentSession);
    for (const name of COPIED_FIELDS) {
      if (!getFieldState(name).isDirty) resetField(name, { defaultValue: defaults[name] });
    }
  }, [recentSession, getFieldState, resetField]);
}

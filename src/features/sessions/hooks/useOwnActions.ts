import { getPlayerActions, type PlayerAction, type Session } from '@arba/domain';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';

/** What the signed-in player can do in `session` right now, the main action first. */
export function useOwnActions(session: Session): PlayerAction[] {
  const { id: userId } = useAccount();
  const now = useNow();
  return session.role === 'formerMember' ? [] : getPlayerActions(session, userId, now);
}

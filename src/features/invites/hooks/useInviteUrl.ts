import type { Session } from '@arba/domain';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { INVITE_TARGETS } from '../inviteTargets';

/** The newest valid invite to the session's group or friend game, which only admins can read. */
export function useInviteUrl({ id, groupId, role }: Session): string | undefined {
  const invites = usePagedQuery(
    INVITE_TARGETS[groupId ? 'group' : 'game'].list,
    { params: { id: groupId ?? id } },
    { enabled: role === 'admin' },
  );
  return invites.data?.[0]?.url;
}

import type { ClubGuide, Session } from '@arba/domain';
import { getUsableData } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

/** The group's guide to the session's club. A friend game has none. */
export function useSessionGuide({ groupId, clubId, role }: Session): ClubGuide | undefined {
  const params = { id: groupId ?? '', clubId };
  const enabled = groupId !== null && role !== 'formerMember';
  return getUsableData(useApiQuery('getClubGuide', { params }, { enabled }));
}

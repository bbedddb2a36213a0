import type { Club } from '@arba/domain';
import { createContext, use } from 'react';

export const WorkplaceContext = createContext<Club | null>(null);

/** The club whose workspace is open. */
export function useWorkplace(): Club {
  const club = use(WorkplaceContext);
  if (!club) throw new Error('useWorkplace was called outside ClubWorkspace.');
  return club;
}

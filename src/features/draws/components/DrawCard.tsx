import { isActive, resolveLineup, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useLatestDraw } from '../hooks/useLatestDraw';
import { AssignmentCard } from './AssignmentCard';

/** The player's court in the latest round, linking to the draw. Renders nothing without one. */
export function DrawCard({ session }: { session: Session }): ReactNode {
  const router = useRouter();
  const draw = useLatestDraw(session.id);
  if (!draw || !isActive(session)) return null;
  return (
    <AssignmentCard
      lineup={resolveLineup(draw, session)}
      round={draw.round}
      onPress={() => router.push(`/sessions/${session.id}/draw`)}
    />
  );
}

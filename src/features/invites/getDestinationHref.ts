import type { InviteDestination } from '@arba/domain';
import type { Href } from 'expo-router';

export function getDestinationHref({ groupId, sessionId }: InviteDestination): Href {
  if (groupId) return `/groups/${groupId}`;
  return sessionId ? `/sessions/${sessionId}` : '/club';
}

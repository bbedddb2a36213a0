import { findSignup, isActive, isListed, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '@/components/ui';
import { useSessionGuide } from '@/features/gameDay/hooks/useSessionGuide';
import { useAccount } from '@/hooks/useAccount';
import { useApiQuery, usePagedQuery } from '@/hooks/useApiQuery';

const PREFETCHED_SESSION_COUNT = 3;

function SessionPrefetch({ session }: { session: Session }): ReactNode {
  useApiQuery('listDraws', { params: { id: session.id } });
  const courtMapUrl = useSessionGuide(session)?.courtMapUrl;
  if (!courtMapUrl) return null;
  // In a browser `Image.prefetch` omits the bearer token, so an invisible image fills the cache.
  return (
    <View aria-hidden style={styles.invisible}>
      <RemoteImage path={courtMapUrl} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** Keeps the draw and the club guide of the player's next sessions current on the device. */
export function GameDayPrefetch(): ReactNode {
  const { id: userId } = useAccount();
  const sessions = usePagedQuery('listSessions', {}).data ?? [];
  return sessions
    .filter((session) => {
      const signup = findSignup(session, userId);
      return isActive(session) && signup !== undefined && isListed(signup);
    })
    .slice(0, PREFETCHED_SESSION_COUNT)
    .map((session) => <SessionPrefetch key={session.id} session={session} />);
}

const styles = StyleSheet.create({
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});

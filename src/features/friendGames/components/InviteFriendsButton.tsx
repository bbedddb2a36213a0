import { countFreePlaces, hasEnded, isActive, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';

/** For the host of a friend game that can still be joined. */
export function InviteFriendsButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const isHost = !session.groupId && session.role === 'admin';
  if (!isHost || !isActive(session) || hasEnded(session, now)) return null;
  return (
    <Button
      variant={countFreePlaces(session) > 0 ? 'solid' : 'outlined'}
      icon="send"
      label={t('friendGames.invite')}
      onPress={() => router.push(`/sessions/${session.id}/invite`)}
    />
  );
}

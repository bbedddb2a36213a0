import { isActive, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useTranslation } from '@/i18n';

/** The ways between a session and the group's chat. */
export function ChatButtons({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  if (session.state === 'cancelled' || session.role === 'formerMember') return null;

  return (
    <Row wrap>
      {session.role === 'admin' && isActive(session) && (
        <Button
          grow
          isCompact
          variant="outlined"
          icon="clipboard"
          label={t('rosters.paste.title')}
          onPress={() => router.push(`/sessions/${session.id}/paste`)}
        />
      )}
      <Button
        grow
        isCompact
        variant="outlined"
        icon="share-2"
        label={t('sharing.title')}
        onPress={() => router.push(`/sessions/${session.id}/share`)}
      />
    </Row>
  );
}

import { isActive, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Card, ListItem, Sheet } from '@/components/ui';
import { RulesSummary } from '@/features/rules/components/RulesSummary';
import { useTranslation } from '@/i18n';

function RulesLink({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('sessions.links.rules');
  return (
    <>
      <ListItem icon="book-open" title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RulesSummary rules={session.rules} />
        </Sheet>
      )}
    </>
  );
}

/** The session's other screens. */
export function SessionLinks({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openScreen = (segment: string): void => router.push(`/sessions/${session.id}/${segment}`);
  return (
    <Card gap="none">
      {isActive(session) && (
        <ListItem
          icon="navigation"
          title={t('sessions.links.gameDay')}
          onPress={() => openScreen('game-day')}
        />
      )}
      {session.state !== 'cancelled' && (
        <ListItem
          icon="shuffle"
          title={t('sessions.links.draw')}
          onPress={() => openScreen('draw')}
        />
      )}
      {isActive(session) && (
        <ListItem
          icon="pie-chart"
          title={t('sessions.links.split')}
          onPress={() => openScreen('split')}
        />
      )}
      <ListItem
        icon="volume-2"
        title={t('announcements.title')}
        onPress={() => openScreen('announcements')}
      />
      <RulesLink session={session} />
      {session.role === 'admin' && (
        <ListItem
          icon="repeat"
          title={t('sessions.links.repeat')}
          onPress={() => router.push(`/sessions/new?repeat=${session.id}`)}
        />
      )}
    </Card>
  );
}

import {
  getCapacity,
  getPlaceHolders,
  getStandbyQueue,
  isActive,
  type Session,
  type Signup,
} from '@arba/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { PagedSection } from '@/components/lists';
import { Button, EmptyState, Screen } from '@/components/ui';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useTranslation } from '@/i18n';
import { MemberPickerSheet } from '../components/MemberPickerSheet';
import { PlayerRow } from '../components/PlayerRow';
import { useAddPlayer } from '../hooks/useAddPlayer';

function PlayerLists({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const holders = getPlaceHolders(session);
  const sections: [title: string, signups: Signup[]][] = [
    [t('sessions.places', { filled: holders.length, capacity: getCapacity(session) }), holders],
    [t('sessions.standby'), getStandbyQueue(session)],
    [t('sessions.noShows'), session.signups.filter((signup) => signup.status === 'noShow')],
    [
      t('attendance.replaced'),
      session.signups.filter((signup) => signup.status === 'dropped' && signup.isReplaced),
    ],
  ];
  if (sections.every(([, signups]) => signups.length === 0)) {
    return (
      <EmptyState
        icon="users"
        title={t('attendance.emptyTitle')}
        message={t('attendance.emptyMessage')}
      />
    );
  }
  return sections.map(([title, signups], index) => (
    <PagedSection
      key={index}
      title={title}
      items={signups}
      renderItem={(signup) => <PlayerRow key={signup.userId} session={session} signup={signup} />}
    />
  ));
}

function SessionPlayers({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const addPlayer = useAddPlayer(session.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!isActive(session)) return <Redirect href={`/sessions/${session.id}`} />;
  return (
    <Screen
      title={t('sessions.admin.players')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${session.id}`}
      footer={
        <Button
          icon="plus"
          label={t('attendance.addPlayer')}
          onPress={() => setIsPickerOpen(true)}
        />
      }
    >
      <PlayerLists session={session} />
      {isPickerOpen && (
        <MemberPickerSheet
          sessionId={session.id}
          onSelect={addPlayer}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

export function PlayersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('sessions.admin.players')}>
      {(session) => <SessionPlayers session={session} />}
    </SessionLoader>
  );
}

import type { Session } from '@arba/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SegmentedTabs } from '@/components/inputs';
import { Screen } from '@/components/ui';
import { InvitePanel } from '@/features/invites/components/InvitePanel';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useTranslation } from '@/i18n';
import { CoPlayerList } from '../components/CoPlayerList';

const INVITE_METHODS = ['link', 'coPlayers'] as const;

function GameInvites({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const [method, setMethod] = useState<(typeof INVITE_METHODS)[number]>('link');
  return (
    <Screen
      title={t('friendGames.invite')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${session.id}`}
    >
      <SegmentedTabs
        label={t('friendGames.invite')}
        options={INVITE_METHODS.map((value) => ({
          value,
          label: t(`friendGames.methods.${value}`),
        }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'link' ? (
        <InvitePanel target={{ type: 'game', id: session.id }} />
      ) : (
        <CoPlayerList sessionId={session.id} />
      )}
    </Screen>
  );
}

export function GameInvitesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('friendGames.invite')}>
      {(session) =>
        session.groupId ? (
          <Redirect href={`/groups/${session.groupId}/invites`} />
        ) : (
          <GameInvites session={session} />
        )
      }
    </SessionLoader>
  );
}

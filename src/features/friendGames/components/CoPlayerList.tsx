import type { PageItemOf } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { PeopleSearch, PersonItem } from '@/components/lists';
import { Button, Pill } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useTranslation } from '@/i18n';

interface InviteButtonProps {
  sessionId: string;
  person: PageItemOf<'listCoPlayers'>;
}

function InviteButton({ sessionId, person }: InviteButtonProps): ReactNode {
  const { t } = useTranslation();
  const inviteCoPlayer = useApiCommand('inviteCoPlayer');
  if (person.isInvited)
    return <Pill tone="success" icon="check" label={t('friendGames.invited')} />;
  return (
    <Button
      isCompact
      variant="outlined"
      label={t('friendGames.inviteOne')}
      accessibilityLabel={t('friendGames.inviteNamed', { name: person.displayName })}
      isBusy={inviteCoPlayer.isPending}
      onPress={() =>
        inviteCoPlayer.sendWithToast({ params: { id: sessionId }, body: { userId: person.id } })
      }
    />
  );
}

/** The people that the host has played with. */
export function CoPlayerList({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const coPlayers = usePagedQuery('listCoPlayers', {
    params: { id: sessionId },
    query: { search: useDebouncedValue(search) },
  });
  return (
    <PeopleSearch
      search={search}
      onSearchChange={setSearch}
      query={coPlayers}
      emptyMessage={t('friendGames.noCoPlayers')}
      renderPerson={(person) => (
        <PersonItem
          key={person.id}
          person={person}
          action={<InviteButton sessionId={sessionId} person={person} />}
        />
      )}
    />
  );
}

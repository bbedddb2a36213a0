import type { Person } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, ListItem, Sheet } from '@/components/ui';
import { InvitePanel } from '@/features/invites/components/InvitePanel';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';
import { MergePlayerPanel } from './MergePlayerPanel';
import { NameOnlyPlayerForm } from './NameOnlyPlayerForm';
import { RemoveMemberItem } from './RemoveMemberItem';

interface NameOnlyAdminSheetProps {
  player: Person;
  /** Null in a friend game, where a record moves only by its personal link. */
  groupId: string | null;
  onClose: () => void;
}

/** What an admin can do about a player who has no account. */
export function NameOnlyAdminSheet({
  player,
  groupId,
  onClose,
}: NameOnlyAdminSheetProps): ReactNode {
  const { t } = useTranslation();
  const updatePlayer = useApiCommand('updateNameOnlyPlayer');
  const [view, setView] = useState<'options' | 'link' | 'edit' | 'merge'>('options');
  const { id, displayName, level } = player;
  return (
    <Sheet title={displayName} onClose={onClose}>
      {view === 'options' && (
        <Card gap="xs">
          <ListItem
            icon="link"
            title={t('nameOnlyPlayers.personalLink')}
            subtitle={t('nameOnlyPlayers.personalLinkHint')}
            onPress={() => setView('link')}
          />
          <ListItem
            icon="edit-2"
            title={t('nameOnlyPlayers.edit')}
            onPress={() => setView('edit')}
          />
          {groupId !== null && (
            <>
              <ListItem
                icon="git-merge"
                title={t('nameOnlyPlayers.merge.action')}
                subtitle={t('nameOnlyPlayers.merge.hint')}
                onPress={() => setView('merge')}
              />
              <RemoveMemberItem groupId={groupId} person={player} onRemoved={onClose} />
            </>
          )}
        </Card>
      )}
      {view === 'link' && <InvitePanel target={{ type: 'player', id }} />}
      {view === 'edit' && (
        <NameOnlyPlayerForm
          defaultValues={{ displayName, level }}
          submitLabel={t('common.save')}
          send={(body) => updatePlayer.send({ params: { id }, body })}
          onSuccess={onClose}
        />
      )}
      {view === 'merge' && groupId !== null && (
        <MergePlayerPanel groupId={groupId} player={player} onMerged={onClose} />
      )}
    </Sheet>
  );
}

import { DEFAULT_LEVEL, type Person, type PlayerScope } from '@arba/domain';
import type { ReactNode } from 'react';
import { Sheet, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';
import { NameOnlyPlayerForm } from './NameOnlyPlayerForm';

interface NameOnlyPlayerSheetProps {
  scope: PlayerScope;
  defaultName?: string;
  /** Called before `onClose`. The new player has no place in any session yet. */
  onCreated: (player: Person) => void;
  onClose: () => void;
}

/** Adds someone who has no account to a group or a friend game. */
export function NameOnlyPlayerSheet({
  scope,
  defaultName = '',
  onCreated,
  onClose,
}: NameOnlyPlayerSheetProps): ReactNode {
  const { t } = useTranslation();
  const isGroup = 'groupId' in scope;
  const params = { id: isGroup ? scope.groupId : scope.sessionId };
  const createPlayer = useApiCommand(
    isGroup ? 'createGroupNameOnlyPlayer' : 'createSessionNameOnlyPlayer',
  );
  return (
    <Sheet title={t('nameOnlyPlayers.addTitle')} onClose={onClose}>
      <Text color="quiet">{t('nameOnlyPlayers.addMessage')}</Text>
      <NameOnlyPlayerForm
        defaultValues={{ displayName: defaultName, level: DEFAULT_LEVEL }}
        submitLabel={t('nameOnlyPlayers.add')}
        send={(body) => createPlayer.send({ params, body })}
        onSuccess={(player) => {
          onCreated(player);
          onClose();
        }}
      />
    </Sheet>
  );
}

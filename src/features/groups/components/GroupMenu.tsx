import type { Group } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Card, IconButton, ListItem, Sheet } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/i18n';
import { HandOverPanel } from './HandOverPanel';
import { LeaveGroupPanel } from './LeaveGroupPanel';
import { RenameGroupForm } from './RenameGroupForm';

type MenuView = 'options' | 'rename' | 'handOver' | 'leave';

/** The header button whose sheet renames, hands over or leaves the group. */
export function GroupMenu({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const isOwner = useAccount().id === group.ownerId;
  const [view, setView] = useState<MenuView | null>(null);
  const closeSheet = (): void => setView(null);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('groups.menu.options')}
        onPress={() => setView('options')}
      />
      {view && (
        <Sheet title={t(`groups.menu.${view}`)} onClose={closeSheet}>
          {view === 'options' && (
            <Card gap="none">
              {group.role === 'admin' && (
                <ListItem
                  icon="edit-2"
                  title={t('groups.menu.rename')}
                  onPress={() => setView('rename')}
                />
              )}
              {isOwner && (
                <ListItem
                  icon="key"
                  title={t('groups.menu.handOver')}
                  onPress={() => setView('handOver')}
                />
              )}
              <ListItem
                isDestructive
                icon="log-out"
                title={t('groups.menu.leave')}
                onPress={() => setView('leave')}
              />
            </Card>
          )}
          {view === 'rename' && <RenameGroupForm group={group} onSaved={closeSheet} />}
          {view === 'handOver' && <HandOverPanel group={group} onDone={closeSheet} />}
          {view === 'leave' && (
            <LeaveGroupPanel group={group} onHandOver={() => setView('handOver')} />
          )}
        </Sheet>
      )}
    </>
  );
}

import type { PageItemOf } from '@arba/domain';
import type { ReactNode } from 'react';
import {
  Avatar,
  Button,
  EmptyState,
  ListItem,
  QueryView,
  Sheet,
  ShowMoreButton,
} from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

function BlockedPersonRow({ person }: { person: PageItemOf<'listBlockedPeople'> }): ReactNode {
  const { t } = useTranslation();
  const unblock = useApiCommand('unblockPerson');
  const { id, displayName: name } = person;
  return (
    <ListItem
      title={name}
      leading={<Avatar person={person} />}
      action={
        <Button
          isCompact
          variant="outlined"
          label={t('moderation.unblock')}
          accessibilityLabel={t('moderation.unblockPerson', { name })}
          isBusy={unblock.isPending}
          onPress={() =>
            unblock.sendWithToast({ params: { id } }, t('moderation.unblocked', { name }))
          }
        />
      }
    />
  );
}

export function BlockedPeopleSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery('listBlockedPeople', {});
  return (
    <Sheet title={t('moderation.blockedPeople')} onClose={onClose}>
      <QueryView query={query}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              icon="smile"
              title={t('moderation.nobodyBlockedTitle')}
              message={t('moderation.nobodyBlockedMessage')}
            />
          ) : (
            people.map((person) => <BlockedPersonRow key={person.id} person={person} />)
          )
        }
      </QueryView>
      <ShowMoreButton query={query} />
    </Sheet>
  );
}

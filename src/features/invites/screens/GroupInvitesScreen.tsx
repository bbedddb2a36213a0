import type { ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { GroupLoader } from '@/features/groups/components/GroupLoader';
import { useTranslation } from '@/i18n';
import { InvitePanel } from '../components/InvitePanel';

export function GroupInvitesScreen(): ReactNode {
  const title = useTranslation().t('invites.title');
  return (
    <GroupLoader isAdminOnly title={title}>
      {({ id, name }) => (
        <Screen title={title} subtitle={name} parentHref={`/groups/${id}`}>
          <InvitePanel target={{ type: 'group', id }} />
        </Screen>
      )}
    </GroupLoader>
  );
}

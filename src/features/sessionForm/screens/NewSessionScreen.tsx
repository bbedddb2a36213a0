import type { Session } from '@arba/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RoleGate } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/i18n';
import { NewSessionForm } from '../components/NewSessionForm';

function GroupSessionForm({ groupId, source }: { groupId: string; source?: Session }): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery('getGroup', { params: { id: groupId } });
  return (
    <RoleGate isAdminOnly query={query} title={t('sessionForm.newSession')}>
      {(group) => <NewSessionForm initialGroup={group} source={source} />}
    </RoleGate>
  );
}

function RepeatForm({ sourceId }: { sourceId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useSession(sourceId);
  return (
    <RoleGate query={query} title={t('sessionForm.newSession')}>
      {(source) =>
        source.groupId ? (
          <GroupSessionForm groupId={source.groupId} source={source} />
        ) : (
          <NewSessionForm source={source} />
        )
      }
    </RoleGate>
  );
}

export function NewSessionScreen(): ReactNode {
  const { groupId, repeat } = useLocalSearchParams<{ groupId?: string; repeat?: string }>();
  if (repeat) return <RepeatForm sourceId={repeat} />;
  return groupId ? <GroupSessionForm groupId={groupId} /> : <NewSessionForm />;
}

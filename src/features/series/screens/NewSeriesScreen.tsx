import type { Group } from '@arba/domain';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/inputs';
import { RoleGate, Screen } from '@/components/ui';
import { NotFoundScreen } from '@/features/shell/screens/NotFoundScreen';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { SeriesFields } from '../components/SeriesFields';
import { createBlankSeriesInput, seriesFormSchema } from '../seriesFormValues';

function NewSeriesForm({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const createSeries = useApiCommand('createSeries', { refreshesInBackground: true });
  const form = useApiForm({
    schema: seriesFormSchema,
    defaultValues: createBlankSeriesInput(useNow()),
    send: (body) => createSeries.send({ params: { id: group.id }, body }),
    onSuccess: (series) => router.replace(`/series/${series.id}`),
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={t('series.new')}
      subtitle={group.name}
      parentHref={`/groups/${group.id}/series`}
      footer={<SubmitButton form={form} label={t('series.form.create')} />}
    >
      <SeriesFields form={form} rules={group.rules} />
    </Screen>
  );
}

function GroupSeriesForm({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleGate
      isAdminOnly
      query={useApiQuery('getGroup', { params: { id: groupId } })}
      title={t('series.new')}
      parentHref="/groups"
    >
      {(group) => <NewSeriesForm group={group} />}
    </RoleGate>
  );
}

export function NewSeriesScreen(): ReactNode {
  const { groupId } = useLocalSearchParams<{ groupId?: string }>();
  return groupId ? <GroupSeriesForm groupId={groupId} /> : <NotFoundScreen />;
}

import type { Group } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner, Button, QueryView, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';

interface LeaveGroupPanelProps {
  group: Group;
  onHandOver: () => void;
}

/** Says what leaving costs before it offers to leave. */
export function LeaveGroupPanel({ group, onHandOver }: LeaveGroupPanelProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isOwner = useAccount().id === group.ownerId;
  const input = { params: { id: group.id } };
  const preview = useApiQuery('previewLeavingGroup', input);
  const leave = useApiCommand('leaveGroup');

  async function leaveGroup(): Promise<void> {
    const result = await leave.sendWithToast(input, t('groups.leave.done', { name: group.name }));
    if (result.ok) router.dismissTo('/groups');
  }

  if (preview.data?.mustHandOver) {
    return (
      <>
        <Text>{t('errors.owner_must_hand_over', { groupName: group.name })}</Text>
        <Button label={t('groups.leave.chooseOwner')} onPress={onHandOver} />
      </>
    );
  }
  return (
    <QueryView query={preview}>
      {({ sessionCount, feeAtStakeFils }) => (
        <>
          {!isOwner && sessionCount > 0 && (
            <Text>{t('groups.leave.sessions', { count: sessionCount })}</Text>
          )}
          {!isOwner && feeAtStakeFils > 0 && (
            <Banner
              tone="warning"
              title={t('groups.leave.feeTitle', { feeAtStakeFils })}
              message={t('groups.leave.feeMessage')}
            />
          )}
          <Text color="quiet">{t(isOwner ? 'groups.leave.closes' : 'groups.leave.message')}</Text>
          <Button
            variant="danger"
            label={t('groups.leave.confirm')}
            isBusy={leave.isPending || preview.isFetching}
            onPress={leaveGroup}
          />
        </>
      )}
    </QueryView>
  );
}

import { canDeclineInvitation, isActive, type Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

/** For an invitee of a friend game who is not on its list. */
export function DeclineInvitationButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const confirm = useConfirm();
  const account = useAccount();
  const decline = useApiCommand('declineGameInvitation');
  const isInvitee = !session.groupId && session.role === 'player';
  if (!isInvitee || !isActive(session) || !canDeclineInvitation(session, account.id)) return null;

  async function declineInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('friendGames.decline.title'),
      message: t('friendGames.decline.message'),
      confirmLabel: t('friendGames.decline.confirm'),
    });
    if (!isConfirmed) return;
    const result = await decline.sendWithToast({ params: { id: session.id } });
    if (result.ok) router.dismissTo('/');
  }

  return (
    <Button
      variant="outlined"
      icon="x"
      label={t('friendGames.decline.action')}
      isBusy={decline.isPending}
      onPress={declineInvitation}
    />
  );
}

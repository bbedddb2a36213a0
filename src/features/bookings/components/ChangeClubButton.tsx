import type { Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui';
import { ClubPickerSheet } from '@/features/clubs/components/ClubPickerSheet';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

export function ChangeClubButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const updateSession = useApiCommand('updateSession');
  const [isChoosing, setIsChoosing] = useState(false);

  async function changeClub(clubId: string): Promise<void> {
    const isConfirmed =
      clubId !== session.clubId &&
      (await confirm({
        title: t('bookings.changeClubTitle'),
        message: t('bookings.changeClubMessage'),
        confirmLabel: t('bookings.changeClubConfirm'),
      }));
    setIsChoosing(false);
    if (isConfirmed)
      await updateSession.sendWithToast({ params: { id: session.id }, body: { clubId } });
  }

  return (
    <>
      <Button
        variant="plain"
        icon="repeat"
        label={t('bookings.changeClub')}
        isBusy={updateSession.isPending}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <ClubPickerSheet onSelect={changeClub} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

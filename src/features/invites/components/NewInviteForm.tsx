import { addMinutesTo } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { ChipField } from '@/components/inputs';
import { Button, Text } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { INVITE_TARGETS, type InviteTarget } from '../inviteTargets';

const LIFETIME_DAYS_OPTIONS = [null, 1, 7];

interface NewInviteFormProps {
  target: InviteTarget;
  onCreated: (code: string) => void;
}

export function NewInviteForm({ target, onCreated }: NewInviteFormProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { create, defaultLifetimeDays } = INVITE_TARGETS[target.type];
  const createInvite = useApiCommand(create);
  const [lifetimeDays, setLifetimeDays] = useState<number | null>(defaultLifetimeDays);

  async function createLink(): Promise<void> {
    const expiresAt = lifetimeDays === null ? null : addMinutesTo(now, lifetimeDays * 24 * 60);
    const result = await createInvite.sendWithToast({
      params: { id: target.id },
      body: { expiresAt },
    });
    if (result.ok) onCreated(result.value.code);
  }

  return (
    <>
      <Text>{t(`invites.purpose.${target.type}`)}</Text>
      <ChipField
        label={t('invites.lifetime')}
        options={LIFETIME_DAYS_OPTIONS.map((count) => ({
          value: count,
          label: count === null ? t('invites.never') : t('common.days', { count }),
        }))}
        value={lifetimeDays}
        onChange={setLifetimeDays}
      />
      <Button
        icon="link"
        label={t('invites.createLink')}
        isBusy={createInvite.isPending}
        onPress={createLink}
      />
    </>
  );
}

import type { Invite } from '@arba/domain';
import type { ReactNode } from 'react';
import { Button, Card, ListItem, Section, ShowMoreButton } from '@/components/ui';
import { useApiCommand } from '@/hooks/useApiCommand';
import type { PagedQuery } from '@/hooks/useApiQuery';
import { useConfirm } from '@/hooks/useConfirm';
import { useTranslation } from '@/i18n';

function RevokeButton({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const revokeInvite = useApiCommand('revokeInvite');

  async function revokeLink(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invites.revoke.title'),
      message: t('invites.revoke.message'),
      confirmLabel: t('invites.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await revokeInvite.sendWithToast({ params: { code } }, t('invites.revoke.done'));
  }

  return (
    <Button
      isCompact
      variant="danger"
      label={t('invites.revoke.action')}
      accessibilityLabel={t('invites.revoke.label', { code })}
      isBusy={revokeInvite.isPending}
      onPress={revokeLink}
    />
  );
}

interface InviteListProps {
  query: PagedQuery<Invite>;
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function InviteList({ query, selectedCode, onSelect }: InviteListProps): ReactNode {
  const { t } = useTranslation();
  const invites = query.data ?? [];
  return (
    <Section title={t('invites.activeLinks')}>
      <Card>
        {invites.map(({ code, expiresAt }) => (
          <ListItem
            key={code}
            icon={code === selectedCode ? 'check-circle' : 'circle'}
            title={code}
            subtitle={expiresAt ? t('invites.expires', { expiresAt }) : t('invites.noExpiry')}
            onPress={invites.length > 1 ? () => onSelect(code) : undefined}
            action={<RevokeButton code={code} />}
          />
        ))}
        <ShowMoreButton query={query} />
      </Card>
    </Section>
  );
}

import { useState, type ReactNode } from 'react';
import { Button, Card, Column, QueryView, Sheet } from '@/components/ui';
import { usePagedQuery } from '@/hooks/useApiQuery';
import { useTranslation } from '@/i18n';
import { INVITE_TARGETS, type InviteTarget } from '../inviteTargets';
import { InviteList } from './InviteList';
import { InviteShareCard } from './InviteShareCard';
import { NewInviteForm } from './NewInviteForm';

/** Creates, shares and revokes the invite links of `target`. */
export function InvitePanel({ target }: { target: InviteTarget }): ReactNode {
  const { t } = useTranslation();
  const invites = usePagedQuery(INVITE_TARGETS[target.type].list, { params: { id: target.id } });
  const [selectedCode, setSelectedCode] = useState<string>();
  const [isCreating, setIsCreating] = useState(false);

  function showInvite(code: string): void {
    setSelectedCode(code);
    setIsCreating(false);
  }

  const form = <NewInviteForm target={target} onCreated={showInvite} />;
  return (
    <QueryView query={invites}>
      {(items) => {
        const selected = items.find((invite) => invite.code === selectedCode) ?? items[0];
        if (!selected) return <Card gap="md">{form}</Card>;
        return (
          <Column gap="md">
            <InviteShareCard invite={selected} targetType={target.type} />
            <InviteList query={invites} selectedCode={selected.code} onSelect={showInvite} />
            <Button
              variant="plain"
              icon="plus"
              label={t('invites.newLink')}
              onPress={() => setIsCreating(true)}
            />
            {isCreating && (
              <Sheet title={t('invites.newLink')} onClose={() => setIsCreating(false)}>
                {form}
              </Sheet>
            )}
          </Column>
        );
      }}
    </QueryView>
  );
}

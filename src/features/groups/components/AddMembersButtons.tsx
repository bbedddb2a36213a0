import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { useTranslation } from '@/i18n';
import { NameOnlyPlayerSheet } from './NameOnlyPlayerSheet';

export function AddMembersButtons({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const toast = useToast();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Row wrap>
        <Button
          grow
          variant="outlined"
          label={t('nameOnlyPlayers.addTitle')}
          onPress={() => setIsAdding(true)}
        />
        <Button
          grow
          label={t('invites.title')}
          onPress={() => router.push(`/groups/${groupId}/invites`)}
        />
      </Row>
      {isAdding && (
        <NameOnlyPlayerSheet
          scope={{ groupId }}
          onCreated={({ displayName }) =>
            toast.showSuccess(t('nameOnlyPlayers.added', { name: displayName }))
          }
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';

/**
 * Starts a session for `groupId` or, without one, a friend game. It belongs in the header: a
 * floating button would lie over the cards' one-tap "Drop out".
 */
export function NewSessionButton({ groupId }: { groupId: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      isCompact
      variant="outlined"
      icon="plus"
      label={t(groupId ? 'sessionForm.newSession' : 'sessionForm.friendGame')}
      onPress={() => router.push(groupId ? `/sessions/new?groupId=${groupId}` : '/sessions/new')}
    />
  );
}

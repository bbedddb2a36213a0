import type { Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';

export function SplitButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      label={t('sessions.seeSplit')}
      onPress={() => router.push(`/sessions/${session.id}/split`)}
    />
  );
}

import type { Session } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/i18n';

interface SplitButtonProps {
  session: Session;
  isCompact?: boolean;
}

export function SplitButton({ session, isCompact }: SplitButtonProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Button
      isCompact={isCompact}
      label={t('sessions.seeSplit')}
      onPress={() => router.push(`/sessions/${session.id}/split`)}
    />
  );
}

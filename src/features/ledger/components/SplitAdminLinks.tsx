import { isFinished } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Card, ListItem } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { SessionChargesProps } from './OwnChargesCard';
import { PayeeItem } from './PayeeItem';

export function SplitAdminLinks({ session, charges }: SessionChargesProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Card gap="none">
      {session.state !== 'cancelled' && <PayeeItem session={session} charges={charges} />}
      {isFinished(session) && (
        <ListItem
          icon="edit-3"
          title={t('split.correct')}
          onPress={() => router.push(`/sessions/${session.id}/roll-call`)}
        />
      )}
      <ListItem
        icon="list"
        title={t('audit.title')}
        onPress={() => router.push(`/sessions/${session.id}/audit`)}
      />
    </Card>
  );
}

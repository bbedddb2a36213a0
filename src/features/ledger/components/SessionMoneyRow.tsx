import { summarizePayment, type SessionSums } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { formatPastInstant, useTranslation } from '@/i18n';
import { MoneyRow } from './MoneyRow';

interface SessionMoneyRowProps {
  sums: SessionSums;
  subtitle: string;
  leading?: ReactNode;
}

/** Opens the session's split. */
export function SessionMoneyRow({ sums, ...row }: SessionMoneyRowProps): ReactNode {
  const translator = useTranslation();
  const router = useRouter();
  const now = useNow();
  return (
    <MoneyRow
      {...row}
      title={formatPastInstant(translator, sums.session.start, now)}
      summary={summarizePayment(sums)}
      onPress={() => router.push(`/sessions/${sums.session.id}/split`)}
    />
  );
}

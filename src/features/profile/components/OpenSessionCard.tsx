import { summarizePayment, type SessionSums } from '@arba/domain';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Card, Pill, Row } from '@/components/ui';
import { AmountLine } from '@/features/ledger/components/AmountLine';
import { ClaimButton } from '@/features/ledger/components/ClaimButton';
import { PAYMENT_TONES, formatPayee } from '@/features/ledger/ledgerText';
import { useNow } from '@/hooks/useNow';
import { formatPastInstant, useTranslation } from '@/i18n';

/** A session in which the signed-in player has open charges. */
export function OpenSessionCard({ sums }: { sums: SessionSums }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const router = useRouter();
  const { session } = sums;
  const title = formatPastInstant(translator, session.start, useNow());
  const { status, amountFils } = summarizePayment(sums);
  const payee = formatPayee(translator, session.payee, session.clubName);
  return (
    <Card>
      <AmountLine
        label={title}
        amountFils={amountFils}
        notes={[
          session.groupName ?? t('profile.friendGame'),
          t(status === 'refund' ? 'profile.balance.backFrom' : 'profile.balance.to', { payee }),
        ]}
      />
      <Row wrap justify="space-between" role="group" aria-label={title}>
        <Button
          isCompact
          variant="outlined"
          label={t('profile.balance.seeSplit')}
          onPress={() => router.push(`/sessions/${session.id}/split`)}
        />
        {status === 'owed' ? (
          <ClaimButton isCompact sessionId={session.id} amountFils={amountFils} />
        ) : (
          <Pill tone={PAYMENT_TONES[status]} label={t(`split.own.${status}.label`)} />
        )}
      </Row>
    </Card>
  );
}

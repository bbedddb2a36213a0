import type { PastSession, SessionOutcome } from '@arba/domain';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui';
import { SessionMoneyRow } from '@/features/ledger/components/SessionMoneyRow';
import { useTranslation } from '@/i18n';
import type { Tone } from '@/theme';

const OUTCOME_ICONS: Record<SessionOutcome, { name: IconName; color: Tone }> = {
  attended: { name: 'check-circle', color: 'success' },
  noShow: { name: 'x-circle', color: 'danger' },
  lateDrop: { name: 'x-circle', color: 'danger' },
  replaced: { name: 'repeat', color: 'neutral' },
  sponsored: { name: 'user-plus', color: 'neutral' },
};

export function PastSessionRow({ pastSession }: { pastSession: PastSession }): ReactNode {
  const { t } = useTranslation();
  const { outcome, session } = pastSession;
  const organiser = session.groupName ?? t('profile.friendGame');
  return (
    <SessionMoneyRow
      sums={pastSession}
      leading={<Icon {...OUTCOME_ICONS[outcome]} />}
      subtitle={t(`profile.history.outcomes.${outcome}`, { organiser })}
    />
  );
}

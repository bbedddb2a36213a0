import { findSignup, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { Banner, Button } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useTranslation } from '@/i18n';

export function RunningLateButton({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const reportRunningLate = useApiCommand('reportRunningLate');
  const signup = findSignup(session, useAccount().id);

  if (signup?.isRunningLate) {
    const hasLateFees = session.rules.lateTiers.length > 0;
    const message = t(hasLateFees ? 'gameDay.lateReportedWithFees' : 'gameDay.lateReported');
    return <Banner tone="info" icon="clock" message={message} />;
  }
  return (
    <Button
      isCompact
      variant="outlined"
      icon="clock"
      label={t('gameDay.runningLate')}
      isBusy={reportRunningLate.isPending}
      onPress={() => reportRunningLate.sendWithToast({ params: { id: session.id } })}
    />
  );
}

import { hasStarted, isFinished, type Session } from '@arba/domain';
import type { ReactNode } from 'react';
import { AmountField, FormField, SubmitButton } from '@/components/inputs';
import { EmptyState, Screen, Text } from '@/components/ui';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useNow } from '@/hooks/useNow';
import { formatPersonName, useTranslation } from '@/i18n';
import { CheckInClaim } from '../components/CheckInClaim';
import { RollCallLists } from '../components/RollCallLists';
import { useRollCall, type RollCallEntry } from '../hooks/useRollCall';

function NoShowWarning({ entries }: { entries: RollCallEntry[] }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const names = entries
    .filter((entry) => entry.attendance === 'noShow')
    .map((entry) => formatPersonName(translator, entry.person));
  return (
    names.length > 0 && (
      <Text variant="label" color="warning" align="center" numberOfLines={2} aria-live="polite">
        {t('attendance.noShowWarning', {
          count: names.length,
          names: names.join(t('common.listSeparator')),
        })}
      </Text>
    )
  );
}

function SessionRollCall({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t, describeError } = translator;
  const now = useNow();
  const rollCall = useRollCall(session);
  const { form, entries } = rollCall;
  const isCorrection = isFinished(session);
  const header = {
    title: t(isCorrection ? 'attendance.correctionTitle' : 'attendance.rollCallTitle'),
    subtitle: formatSessionSubtitle(translator, session),
    parentHref: `/sessions/${session.id}`,
  };

  if (session.state === 'cancelled' || !hasStarted(session, now)) {
    const code = session.state === 'cancelled' ? 'session_cancelled' : 'session_not_started';
    return (
      <Screen {...header}>
        <EmptyState
          icon="clock"
          title={t('attendance.noRollCall')}
          message={describeError({ code })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          {!isCorrection && <NoShowWarning entries={entries} />}
          <SubmitButton
            form={form}
            label={t(isCorrection ? 'attendance.saveCorrection' : 'attendance.finish')}
          />
        </>
      }
    >
      {session.signups.map((signup) => (
        <CheckInClaim key={signup.userId} session={session} signup={signup} />
      ))}
      <Text color="quiet">
        {t(isCorrection ? 'attendance.correctionHint' : 'attendance.rollCallHint')}
      </Text>
      {isCorrection && (
        <FormField form={form} name="courtCostFils">
          {(field) => <AmountField {...field} label={t('sessionForm.cost')} />}
        </FormField>
      )}
      <RollCallLists session={session} rollCall={rollCall} />
    </Screen>
  );
}

export function RollCallScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('attendance.rollCallTitle')}>
      {(session) => <SessionRollCall session={session} />}
    </SessionLoader>
  );
}

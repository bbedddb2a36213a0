import {
  countSurplusPlayers,
  hasBookedCourts,
  isActive,
  isListed,
  type Session,
} from '@arba/domain';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { SubmitButton } from '@/components/inputs';
import { Banner, Screen } from '@/components/ui';
import { SessionLoader } from '@/features/sessions/components/SessionLoader';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useTranslation } from '@/i18n';
import { SessionFields } from '../components/SessionFields';
import {
  createSessionFormSchema,
  toFormInput,
  toPlanChanges,
  type SessionForm,
} from '../sessionFormValues';

/** What saving the form would do to the players and the booking. */
function EditConsequences({ session, form }: { session: Session; form: SessionForm }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const surplusCount = countSurplusPlayers(session, useWatch({ control, name: 'courts' }));
  const isMoved = dirtyFields.date || dirtyFields.time || dirtyFields.clubId;
  const isResized = dirtyFields.durationMin || dirtyFields.courts;
  const sentences = [
    hasBookedCourts(session) && (isMoved || isResized) && t('sessionForm.rebookWarning'),
    isMoved && session.signups.some(isListed) && t('sessionForm.moveWarning'),
    surplusCount > 0 && t('sessions.admin.demotionCount', { count: surplusCount }),
  ].filter(Boolean);
  return sentences.length > 0 && <Banner tone="warning" message={sentences.join(' ')} />;
}

function EditSessionForm({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const [original] = useState(session);
  const sessionHref = `/sessions/${session.id}`;
  const goBack = useGoBack(sessionHref);
  const updateSession = useApiCommand('updateSession');
  const form = useApiForm({
    schema: createSessionFormSchema(useNow(), original),
    defaultValues: toFormInput(original),
    send: (values) =>
      updateSession.send({ params: { id: session.id }, body: toPlanChanges(values, original) }),
    onSuccess: goBack,
  });
  useDiscardGuard(form);
  return (
    <Screen
      title={t('sessionForm.editSession')}
      parentHref={sessionHref}
      footer={
        <>
          <EditConsequences session={session} form={form} />
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }
    >
      <SessionFields form={form} rules={session.rules} />
    </Screen>
  );
}

export function EditSessionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SessionLoader isAdminOnly title={t('sessionForm.editSession')}>
      {(session) =>
        isActive(session) ? (
          <EditSessionForm session={session} />
        ) : (
          <Redirect href={`/sessions/${session.id}`} />
        )
      }
    </SessionLoader>
  );
}

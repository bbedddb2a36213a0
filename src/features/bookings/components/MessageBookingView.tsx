import {
  LIMITS,
  amountTextSchema,
  createRange,
  endpoints,
  formatAmountInput,
  type Session,
} from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { AmountField, FormField, SubmitButton } from '@/components/inputs';
import { Button, Card, QueryView, Screen, Section } from '@/components/ui';
import { CourtNumbersField } from '@/features/clubs/components/CourtNumbersField';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslation } from '@/i18n';
import { BookingTextCard } from './BookingTextCard';
import { ChangeClubButton } from './ChangeClubButton';

const INITIAL_COURT_CHOICE_COUNT = 10;

const recordFormSchema = endpoints.recordBooking.body.extend({ courtCostFils: amountTextSchema });

/** Prepares the text for a venue that books by message, and records what the venue answered. */
export function MessageBookingView({ session }: { session: Session }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { id, courts } = session;
  const courtNumbers = session.courtNumbers ?? [];
  const goBack = useGoBack(`/sessions/${id}`);
  const venue = useApiQuery('getClub', { params: { id: session.clubId } });
  const recordBooking = useApiCommand('recordBooking');
  const [choiceCount, setChoiceCount] = useState(
    Math.max(INITIAL_COURT_CHOICE_COUNT, courts, ...courtNumbers),
  );
  const form = useApiForm({
    schema: recordFormSchema,
    defaultValues: { courtNumbers, courtCostFils: formatAmountInput(session.courtCostFils) },
    send: (body) => recordBooking.send({ params: { id }, body }),
    onSuccess: goBack,
  });
  useDiscardGuard(form);

  return (
    <Screen
      title={t('bookings.book')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${id}`}
      footer={<SubmitButton form={form} label={t('messageBooking.record')} />}
    >
      <Section title={t('messageBooking.sendStep')}>
        <QueryView query={venue}>
          {(data) => <BookingTextCard session={session} venue={data} />}
        </QueryView>
      </Section>
      <Section title={t('messageBooking.recordStep')}>
        <Card>
          <FormField form={form} name="courtNumbers">
            {(field) => (
              <CourtNumbersField
                {...field}
                label={t('messageBooking.courtNumbers', { count: courts })}
                courtNumbers={createRange(1, choiceCount)}
                maxCount={courts}
              />
            )}
          </FormField>
          {choiceCount < LIMITS.clubCourts && (
            <Button
              isCompact
              variant="plain"
              label={t('messageBooking.higherNumbers')}
              onPress={() => setChoiceCount(LIMITS.clubCourts)}
            />
          )}
          <FormField form={form} name="courtCostFils">
            {(field) => (
              <AmountField
                {...field}
                label={t('sessionForm.cost')}
                hint={t('sessionForm.costHint')}
              />
            )}
          </FormField>
        </Card>
      </Section>
      <ChangeClubButton session={session} />
    </Screen>
  );
}

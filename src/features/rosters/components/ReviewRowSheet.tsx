import {
  MAX_LEVEL,
  MIN_LEVEL,
  canSponsor,
  levelSchema,
  nameSchema,
  rosterSectionSchema,
  toSuccess,
  type ReviewRow,
  type Session,
} from '@arba/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { FormField, StepperField, SubmitButton, TextField } from '@/components/inputs';
import { Sheet } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import type { RosterReviewState } from '../hooks/useRosterReview';
import { MatchField } from './MatchField';
import { SectionField } from './SectionField';

const MAX_GUESTS = 9;

const rowFormSchema = z.object({
  match: z.custom<ReviewRow['match']>(),
  name: nameSchema,
  level: levelSchema,
  section: rosterSectionSchema,
  guests: z.int(),
});

interface ReviewRowSheetProps {
  session: Session;
  review: RosterReviewState;
  row: ReviewRow;
  onClose: () => void;
}

export function ReviewRowSheet({ session, review, row, onClose }: ReviewRowSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useApiForm({
    schema: rowFormSchema,
    defaultValues: rowFormSchema.parse(row),
    send: async (changes) => toSuccess(review.updateRow(row.key, changes)),
    onSuccess: onClose,
  });
  const closeSheet = useGuardedClose(form, onClose);
  const { value: match, onChange } = useController({ control: form.control, name: 'match' }).field;

  function changeMatch(nextMatch: ReviewRow['match']): void {
    // The name's field is about to be hidden, and an error in it would block saving unseen.
    if (match === 'new') form.resetField('name');
    onChange(nextMatch);
  }

  return (
    <Sheet title={row.name} onClose={closeSheet}>
      <MatchField
        session={session}
        otherRows={review.list.rows.filter(({ key }) => key !== row.key)}
        row={{ ...row, match }}
        onChange={changeMatch}
      />
      {match === 'new' && (
        <>
          <FormField form={form} name="name">
            {(field) => <TextField {...field} label={t('rosters.row.name')} autoCorrect={false} />}
          </FormField>
          <FormField form={form} name="level">
            {(field) => (
              <StepperField
                {...field}
                label={t('rosters.row.level')}
                min={MIN_LEVEL}
                max={MAX_LEVEL}
              />
            )}
          </FormField>
        </>
      )}
      {match !== 'excluded' && (
        <FormField form={form} name="section">
          {(field) => <SectionField {...field} />}
        </FormField>
      )}
      {match !== 'excluded' && session.rules.allowGuests && canSponsor({ ...row, match }) && (
        <FormField form={form} name="guests">
          {(field) => (
            <StepperField {...field} label={t('rosters.row.guests')} min={0} max={MAX_GUESTS} />
          )}
        </FormField>
      )}
      <SubmitButton form={form} label={t('common.done')} />
    </Sheet>
  );
}

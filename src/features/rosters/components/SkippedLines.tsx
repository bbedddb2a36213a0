import { nameSchema, rosterSectionSchema, suggestPlayerName, type Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { FormField, SubmitButton, TextField } from '@/components/inputs';
import { PagedSection } from '@/components/lists';
import { Button, Row, Sheet, Text } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation } from '@/i18n';
import { useNameMatching } from '../hooks/useNameMatching';
import type { RosterReviewState } from '../hooks/useRosterReview';
import type { PastedList } from '../pastedList';
import { SectionField } from './SectionField';

type SkippedLine = PastedList['skipped'][number];

const playerFormSchema = z.object({ name: nameSchema, section: rosterSectionSchema });

interface SkippedLinesProps {
  session: Session;
  review: RosterReviewState;
}

interface AddLineSheetProps extends SkippedLinesProps {
  line: SkippedLine;
  onClose: () => void;
}

function AddLineSheet({ session, review, line, onClose }: AddLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const matchNames = useNameMatching(session);
  const form = useApiForm({
    schema: playerFormSchema,
    defaultValues: { name: suggestPlayerName(line.text), section: 'playing' },
    send: (player) => matchNames(review.list.rows, [{ ...player, guests: 0 }]),
    onSuccess(rows) {
      review.updateList({
        rows,
        skipped: review.list.skipped.filter(({ key }) => key !== line.key),
      });
      onClose();
    },
  });

  return (
    <Sheet title={t('rosters.skipped.addTitle')} onClose={useGuardedClose(form, onClose)}>
      <Text color="quiet" numberOfLines={4}>
        {line.text}
      </Text>
      <FormField form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('rosters.row.name')}
            autoCorrect={false}
            onSubmitEditing={form.submit}
          />
        )}
      </FormField>
      <FormField form={form} name="section">
        {(field) => <SectionField {...field} />}
      </FormField>
      <SubmitButton form={form} label={t('rosters.skipped.add')} />
    </Sheet>
  );
}

/** Every line that gave no player, each of which the organiser can still add as one. */
export function SkippedLines(props: SkippedLinesProps): ReactNode {
  const { t } = useTranslation();
  const [openLine, setOpenLine] = useState<SkippedLine>();
  return (
    <>
      <PagedSection
        title={t('rosters.skipped.title')}
        items={props.review.list.skipped}
        renderItem={(line) => (
          <Row key={line.key}>
            <Text grow color="quiet" numberOfLines={3}>
              {line.text}
            </Text>
            <Button
              isCompact
              variant="plain"
              label={t('rosters.skipped.add')}
              accessibilityLabel={t('rosters.skipped.addNamed', { text: line.text })}
              onPress={() => setOpenLine(line)}
            />
          </Row>
        )}
      />
      {openLine && (
        <AddLineSheet {...props} line={openLine} onClose={() => setOpenLine(undefined)} />
      )}
    </>
  );
}

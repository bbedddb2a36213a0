import type { RosterOutcome, Session } from '@arba/domain';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '@/components/inputs';
import { Banner, Button, Column, IconButton, Screen } from '@/components/ui';
import { formatSessionSubtitle } from '@/features/sessions/sessionText';
import { useGuardedClose } from '@/hooks/useDiscardGuard';
import { useTranslation, type Translator } from '@/i18n';
import { useRosterReview, type RosterReviewState } from '../hooks/useRosterReview';
import type { PastedList } from '../pastedList';
import { ListChanges } from './ListChanges';
import { NameQuestions } from './NameQuestions';
import { ReviewRowSheet } from './ReviewRowSheet';
import { ReviewSummary } from './ReviewSummary';
import { SkippedLines } from './SkippedLines';

function formatSubmitLabel({ t }: Translator, { players, removed }: RosterOutcome): string {
  const addedCount = players.filter(({ change }) => change === 'added').length;
  const count = players.filter(({ change }) => change !== 'none').length + removed.length;
  if (count === 0) return t('common.done');
  return t(addedCount === count ? 'rosters.review.add' : 'rosters.review.apply', { count });
}

function ReviewFooter({ review }: { review: RosterReviewState }): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const { form, list, outcome } = review;
  const questionCount = list.rows.filter((row) => row.match === 'undecided').length;

  if (!outcome.ok)
    return <Banner tone="danger" message={translator.describeError(outcome.error)} />;
  if (review.isStale) {
    return (
      <Column>
        <Banner tone="warning" message={t('rosters.review.stale')} />
        <Button
          variant="outlined"
          label={t('rosters.review.checkAgain')}
          onPress={review.acceptCurrentList}
        />
      </Column>
    );
  }
  const label =
    questionCount > 0
      ? t('rosters.review.answerFirst', { count: questionCount })
      : formatSubmitLabel(translator, outcome.value);
  return <SubmitButton form={form} label={label} disabled={questionCount > 0} />;
}

interface ListReviewProps {
  session: Session;
  initialList: PastedList;
  onEditText: () => void;
}

export function ListReview({ session, initialList, onEditText }: ListReviewProps): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const review = useRosterReview(session, initialList);
  const editText = useGuardedClose(review.form, onEditText);
  const [openRowKey, setOpenRowKey] = useState<string>();
  const openRow = review.list.rows.find((row) => row.key === openRowKey);
  const { outcome } = review;

  return (
    <Screen
      title={t('rosters.review.title')}
      subtitle={formatSessionSubtitle(translator, session)}
      parentHref={`/sessions/${session.id}`}
      actions={<IconButton icon="edit-2" label={t('rosters.review.editText')} onPress={editText} />}
      footer={<ReviewFooter review={review} />}
    >
      {outcome.ok && <ReviewSummary session={session} review={review} outcome={outcome.value} />}
      <NameQuestions review={review} onOpenRow={setOpenRowKey} />
      {outcome.ok && (
        <ListChanges review={review} outcome={outcome.value} onOpenRow={setOpenRowKey} />
      )}
      <SkippedLines session={session} review={review} />
      {openRow && (
        <ReviewRowSheet
          session={session}
          review={review}
          row={openRow}
          onClose={() => setOpenRowKey(undefined)}
        />
      )}
    </Screen>
  );
}

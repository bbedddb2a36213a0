import { listRowOptions, type ReviewRow } from '@arba/domain';
import type { ReactNode } from 'react';
import { PersonItem } from '@/components/lists';
import { Button, Card, Row, Text } from '@/components/ui';
import { useTranslation } from '@/i18n';
import type { RosterReviewState } from '../hooks/useRosterReview';

/** The next questions appear as these are answered. */
const MAX_QUESTIONS = 3;
const MAX_OPTIONS = 4;

interface NameQuestionsProps {
  review: RosterReviewState;
  onOpenRow: (key: string) => void;
}

function NameQuestion({
  review,
  row,
  onOpenRow,
}: NameQuestionsProps & { row: ReviewRow }): ReactNode {
  const { t } = useTranslation();
  const { key, name } = row;
  const people = listRowOptions(review.list.rows, row).slice(0, MAX_OPTIONS);
  const isRepeated = people.length === 0;
  const setMatch = (match: ReviewRow['match']): void => review.updateRow(key, { match });

  return (
    <Card>
      <Text variant="strong" color="warning">
        {t(isRepeated ? 'rosters.question.repeated' : 'rosters.question.who', { name })}
      </Text>
      {people.map((person) => (
        <PersonItem key={person.id} person={person} onPress={() => setMatch(person)} />
      ))}
      <Row wrap>
        <Button
          grow
          isCompact
          variant="outlined"
          label={t('rosters.row.new')}
          onPress={() => setMatch('new')}
        />
        <Button
          grow
          isCompact
          variant="outlined"
          label={t(isRepeated ? 'rosters.row.exclude' : 'rosters.question.more')}
          onPress={() => (isRepeated ? setMatch('excluded') : onOpenRow(key))}
        />
      </Row>
    </Card>
  );
}

/** Asks about each name that could mean several people. */
export function NameQuestions(props: NameQuestionsProps): ReactNode {
  return props.review.list.rows
    .filter((row) => row.match === 'undecided')
    .slice(0, MAX_QUESTIONS)
    .map((row) => <NameQuestion key={row.key} {...props} row={row} />);
}

import {
  LIMITS,
  getListSnapshot,
  hasListChanged,
  normalizeLine,
  planRoster,
  previewRoster,
  toRosterEntries,
  type Decision,
  type PlannedPlayer,
  type ReviewRow,
  type RosterOutcome,
  type Session,
} from '@arba/domain';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useApiCommand } from '@/hooks/useApiCommand';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGoBack } from '@/hooks/useGoBack';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { useTranslation, type Translator } from '@/i18n';
import type { PastedList } from '../pastedList';

/** Reserves characters in a guest's name for the text around the sponsor's name. */
const MAX_SPONSOR_NAME_LENGTH = LIMITS.nameLength - 15;

const reviewFormSchema = z.object({ list: z.custom<PastedList>() });

export interface RosterReviewState {
  form: ApiForm<{ list: PastedList }>;
  list: PastedList;
  players: PlannedPlayer[];
  outcome: Decision<RosterOutcome>;
  /** Whether the session's list changed since the organiser last saw it. */
  isStale: boolean;
  updateList: (changes: Partial<PastedList>) => void;
  updateRow: (key: string, changes: Partial<ReviewRow>) => void;
  acceptCurrentList: () => void;
}

function planPlayers({ t }: Translator, session: Session, list: PastedList): PlannedPlayer[] {
  return planRoster(session, list, (sponsorName, guestNumber) => {
    const name = t('sessions.guests.guestOf', {
      name: sponsorName.slice(0, MAX_SPONSOR_NAME_LENGTH),
    });
    return normalizeLine(guestNumber > 1 ? `${name} ${guestNumber}` : name);
  });
}

export function useRosterReview(session: Session, initialList: PastedList): RosterReviewState {
  const translator = useTranslation();
  const now = useNow();
  const toast = useToast();
  const goBack = useGoBack(`/sessions/${session.id}`);
  const applyRoster = useApiCommand('applyRoster');

  const form = useApiForm({
    schema: reviewFormSchema,
    defaultValues: { list: initialList },
    send: (values) =>
      applyRoster.send({
        params: { id: session.id },
        body: {
          reviewedList: values.list.reviewedList,
          entries: toRosterEntries(planPlayers(translator, session, values.list)),
        },
      }),
    onSuccess() {
      toast.showSuccess(translator.t('rosters.review.applied'));
      goBack();
    },
  });
  useDiscardGuard(form);

  const { value: list, onChange } = useController({ control: form.control, name: 'list' }).field;
  const players = planPlayers(translator, session, list);
  const updateList = (changes: Partial<PastedList>): void => onChange({ ...list, ...changes });

  return {
    form,
    list,
    players,
    outcome: previewRoster(session, players, now),
    isStale: !form.formState.isSubmitting && hasListChanged(session, list.reviewedList),
    updateList,
    updateRow: (key, changes) =>
      updateList({
        rows: list.rows.map((row) => (row.key === key ? { ...row, ...changes } : row)),
      }),
    acceptCurrentList() {
      form.clearErrors();
      updateList({ reviewedList: getListSnapshot(session) });
    },
  };
}

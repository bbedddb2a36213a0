import {
  addReviewRows,
  getListSnapshot,
  toSuccess,
  type Result,
  type ReviewRow,
  type RosterPlayer,
  type Session,
} from '@arba/domain';
import type { ApiFailure } from '@/core/api';
import { useApiCommand } from '@/hooks/useApiCommand';

type MatchNames = (
  earlierRows: ReviewRow[],
  players: RosterPlayer[],
) => Promise<Result<ReviewRow[], ApiFailure>>;

/** Returns a function that matches `players` to the session's people and appends their rows. */
export function useNameMatching(session: Session): MatchNames {
  const findCandidates = useApiCommand('findRosterCandidates', { refreshesInBackground: true });
  return async (earlierRows, players) => {
    const result = await findCandidates.send({
      params: { id: session.id },
      body: { names: players.map((player) => player.name) },
    });
    if (!result.ok) return result;
    const { candidates } = result.value;
    return toSuccess(addReviewRows(earlierRows, players, candidates, getListSnapshot(session)));
  };
}

import type { ErrorMap } from '../api/definitions';

export const drawErrors = {
  swap_invalid: { status: 400, message: 'userIds must be two different players in the draw.' },
  too_few_players: { status: 409, message: 'Filling one court takes count more players.' },
  first_round_missing: { status: 409, message: 'Round 2 requires a draw of round 1.' },
  draw_outdated: { status: 409, message: "version is not the draw's current version." },
  no_swap_to_undo: { status: 409, message: 'The draw has no swap that can be undone.' },
} satisfies ErrorMap;

export const drawErrors = {
  swap_invalid: 'Pick two different players from the draw.',
  too_few_players: {
    one: 'A draw needs 1 more player.',
    other: 'A draw needs %{count} more players.',
  },
  first_round_missing: 'Draw round 1 first.',
  draw_outdated: 'The draw has just changed, so nobody was swapped. Check it and try again.',
  no_swap_to_undo: 'There is no swap to undo.',
};

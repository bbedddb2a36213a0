export const rosterErrors = {
  roster_duplicate: 'The same player is on the list twice.',
  roster_changed: 'Someone joined or left while you were checking. Nothing was changed.',
};

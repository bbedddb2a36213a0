export const rosterErrors = {
  roster_too_long:
    'A pasted list can have up to %{limit} characters. Copy only the sign-up message.',
  roster_too_many: 'A pasted list can have up to %{limit} names.',
  roster_duplicate: 'The same player is on the list twice.',
  roster_changed: 'Someone joined or left while you were checking. Nothing was changed.',
};

export const groupErrors = {
  group_full: 'This group is full. It can have at most %{limit} members.',
  invite_invalid: 'Invite no longer valid',
  expiry_in_past: 'Choose an expiry in the future.',
  late_tier_duplicate: 'Two late fees start at the same minute. Change one.',
};

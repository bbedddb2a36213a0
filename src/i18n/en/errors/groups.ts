export const groupErrors = {
  group_full: 'This group is full. It can have at most %{limit} members.',
  invite_invalid: 'Invite no longer valid',
  expiry_in_past: 'Choose an expiry in the future.',
  late_tier_duplicate: 'Two late fees start at the same minute. Change one.',
  whole_number_invalid: 'Enter a whole number, like 12.',
  owner_must_hand_over: 'You own %{groupName}. Hand it over to another member first.',
  owner_protected: 'The owner stays an admin until they hand the group over.',
  cannot_remove_self: 'To remove yourself, leave the group.',
  account_required: "This player doesn't have an account yet. Send them their personal link first.",
  merge_clash:
    "%{name} and this account both count in the session of %{startAt}. An admin must first take one of them off it and undo that one's payment.",
};

export const members = {
  title: 'Members',
  search: 'Search by name',
  owner: 'Owner',
  nameOnly: 'Name only',
  levelAndReliability: 'Level %{level} · %{percent}% reliable',
  noMatchTitle: 'Nobody by that name',
  noMatchMessage: 'Check the spelling, or try a shorter part of the name.',
  noAccounts: 'No such member with an account.',
  changeRole: {
    confirm: 'Change role',
    admin: {
      action: 'Make admin',
      title: 'Make %{name} an admin?',
      message: 'Admins create sessions, change the rules, manage members and see who owes what.',
      done: '%{name} is now an admin',
    },
    player: {
      action: 'Remove as admin',
      title: 'Remove %{name} as admin?',
      message: 'They stay in the group as a player.',
      done: '%{name} is no longer an admin',
    },
  },
  remove: {
    action: 'Remove from group',
    title: 'Remove %{name}?',
    message:
      'Their places in coming sessions are released free. Their history and anything they owe stay. An active invite link would let them back in.',
    nameOnlyMessage:
      'Their places in coming sessions are released free. Anything they owe stays in the ledger, but their record can no longer be claimed.',
    confirm: 'Remove',
    done: '%{name} removed',
  },
};

export const nameOnlyPlayers = {
  addTitle: 'Add by name',
  addMessage:
    "For someone who isn't on Arba yet. They can hold a place and owe fees now, and claim their history later.",
  add: 'Add player',
  added: '%{name} added',
  name: 'Name',
  level: 'Level',
  levelHint: '1 is new to padel, 7 is a coach. Draws are balanced by level.',
  edit: 'Edit name and level',
  personalLink: 'Send personal link',
  personalLinkHint: 'They sign up and keep their history and balance',
  merge: {
    action: 'Merge into a member',
    hint: 'If they already joined with their own account',
    question: 'Which member is %{name}?',
    title: 'Merge %{name} into %{memberName}?',
    message:
      "The places, history and balance of %{name} move to %{memberName}. Finished splits don't change. This can't be undone.",
    confirm: 'Merge',
    done: 'Merged into %{memberName}',
  },
};

export const series = {
  title: 'Recurring sessions',
  new: 'New series',
  edit: 'Edit series',
  emptyTitle: 'Nothing repeats yet',
  emptyMessage: {
    admin:
      'Set up your regular game once. Arba creates each session and tells everyone when sign-up opens.',
    player: 'When an admin sets up a weekly game, it shows here.',
  },
  courtsAndCost: { one: '1 court for %{costFils}', other: '%{count} courts for %{costFils}' },
  sameDay: 'on the day',
  daysBefore: { one: '1 day before', other: '%{count} days before' },
  openingRule: 'Sign-up opens %{day}, at %{time}',
  coming: 'Coming up',
  horizon: 'Each session appears here four weeks ahead.',
  form: {
    days: 'Every week on',
    from: 'From',
    clubHint: 'A club that is on Arba is asked for courts each time.',
    opensDay: 'Sign-up opens',
    opensTime: 'Opening time (GST)',
    first: 'From %{startAt}',
    opensLater: 'Its sign-up opens %{opensAt}, and members are told then.',
    opensNow: 'Its opening time has passed, so members can join straight away.',
    opensAfterCutoff:
      "Sign-up would open after your group's cut-off, so nobody could drop out free.",
    create: 'Start the series',
    editHint:
      'Changes apply from the day in “From”. What you changed on a single session stays. If a session moves, its players are told and the club must confirm again.',
    cancels: {
      one: 'Saving cancels 1 session on a day that you removed.',
      other: 'Saving cancels %{count} sessions on days that you removed.',
    },
  },
  occurrence: {
    open: 'Sign-up is open',
    skipped: 'Skipped',
    menu: 'Change %{startAt}',
    editOne: 'Edit only this session',
    editFollowing: 'Edit this and all that follow',
    skip: 'Skip this session',
    skipTitle: 'Skip %{startAt}?',
    skipMessage: 'This session is cancelled and anyone on its list is told. The series goes on.',
    skipConfirm: 'Skip it',
    restore: 'Bring back',
    restoreNamed: 'Bring back %{startAt}',
  },
  end: {
    action: 'End the series',
    title: 'End this series?',
    message:
      'Sessions whose sign-up is open stay. The later ones are cancelled, and no more are created.',
    confirm: 'End it',
  },
};

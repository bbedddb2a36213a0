export const profile = {
  edit: 'Edit profile',
  friendGame: 'Friend game',
  balance: {
    title: 'Balance',
    nothingOwed: 'You owe nothing',
    to: 'To %{payee}',
    backFrom: 'Back from %{payee}',
    seeSplit: 'See the split',
    howToPay: "Arba never moves money. Pay at the desk or in person, then tap “I've paid”.",
    emptyMessage: 'Your part of each session appears here once it has finished.',
  },
  reliability: {
    title: 'Reliability',
    percent: '%{percent}%',
    summary: { other: 'You played %{attendedCount} of your last %{count} sessions.' },
    pending: {
      one: 'Your score appears after 1 more session.',
      other: 'Your score appears after %{count} more sessions.',
    },
    explanation:
      "The score is the part of your last %{sessionCount} sessions that you played. A no-show, or a drop after the cut-off that nobody took, lowers it. Standby, free drops and cancelled sessions don't count. Only you and your admins see it.",
    counted: 'Sessions that count',
  },
  history: {
    title: 'Past sessions',
    seeAll: 'See all',
    outcomes: {
      attended: 'Played · %{organiser}',
      noShow: 'No-show · %{organiser}',
      lateDrop: 'Late drop · %{organiser}',
      replaced: 'Replaced · %{organiser}',
      sponsored: 'Your guest · %{organiser}',
    },
    emptyTitle: 'No sessions yet',
    emptyMessage: 'Join one from Home. Once it has finished, it appears here with its split.',
  },
  settingsTitle: 'Settings',
  settings: {
    appearance: 'Appearance and language',
    reminders: 'Reminders and alarm',
    notices: 'E-mail notices',
    calendar: 'Calendar',
    account: 'Account and privacy',
  },
  switchToClub: 'Switch to the club workspace',
  switchToClubHint: 'For staff who run a club',
};

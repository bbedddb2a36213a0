export const friendGames = {
  invite: 'Invite friends',
  methods: { link: 'By link', coPlayers: 'Played with' },
  inviteOne: 'Invite',
  inviteNamed: 'Invite %{name}',
  invited: 'Invited',
  noCoPlayers: 'People you have played with will show here. For now, send a link.',
  decline: {
    action: 'Decline invitation',
    title: 'Decline this game?',
    message: "It leaves your Home. You'll need an invite to come back.",
    confirm: 'Decline',
  },
};

export const friendGames = {
  invite: 'Invite friends',
  methods: { link: 'By link', coPlayers: 'Played with' },
  inviteOne: 'Invite',
  inviteNamed: 'Invite %{name}',
  invited: 'Invited',
  noCoPlayers: 'People you have played with will show here. For now, send a link.',
};

export const home = {
  noGroupsTitle: 'Get your four together',
  noGroupsMessage: 'Start a group for your regular games, or join one with the link you were sent.',
  noSessionsTitle: 'No sessions coming up',
  noSessionsMessage: "Your groups' next sessions will show here as soon as they are set up.",
  startFriendGame: 'Start a friend game',
};

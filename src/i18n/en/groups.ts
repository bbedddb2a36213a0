export const groups = {
  create: 'Create group',
  admin: 'Admin',
  memberCount: { one: '1 member', other: '%{count} members' },
  emptyTitle: 'No groups yet',
  emptyMessage: 'Start one for your regular game, or join with an invite link.',
};

export const announcements = {
  title: 'Announcements',
  emptyTitle: 'No announcements yet',
  emptyMessage: 'When an admin sends one, it appears here and in your Inbox.',
  reach: {
    group: 'An announcement reaches every member, in the Inbox and by e-mail.',
    session: 'An announcement reaches everyone playing or on standby, in the Inbox and by e-mail.',
  },
  compose: 'New announcement',
  text: 'Message',
  send: 'Send',
  sent: 'Announcement sent',
  byline: '%{name} · %{createdAt}',
};

export const inbox = {
  emptyTitle: 'Nothing new',
  emptyMessage: 'When you get a place, a session changes or a fee is due, you will read it here.',
  unread: 'New',
  timeAndGroup: '%{time} · %{groupName}',
  markAllRead: 'Mark all as read',
  allRead: 'All marked as read',
  unseenPromotions: {
    one: "%{names} moved up from standby and hasn't seen it yet.",
    other: "%{names} moved up from standby and haven't seen it yet.",
  },
  settings: {
    title: 'E-mail notices',
    intro: 'Every notice reaches your Inbox. Choose which ones also come by e-mail.',
  },
  categories: {
    promotion: { label: 'Getting a place', hint: 'You move up from standby.' },
    offer: { label: 'Offered places', hint: 'A place is on offer, or yours is taken.' },
    change: { label: 'Changes', hint: 'A session moves, or an admin changes your place.' },
    cancellation: { label: 'Cancellations', hint: 'A session of yours is called off.' },
    money: { label: 'Fees', hint: 'What you owe after a session.' },
    organising: { label: 'Organising', hint: 'A session you run needs your attention.' },
    booking: { label: 'Court bookings', hint: 'Court requests and their answers.' },
    announcement: { label: 'Announcements', hint: 'Messages from your admins.' },
    reminder: { label: 'Reminders', hint: 'Before a session you are playing in.' },
  },
};

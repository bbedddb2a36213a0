export const calendar = {
  title: 'Calendar',
  offTitle: 'Your sessions, in your calendar',
  offMessage:
    'Add Arba once. Every session that you join shows up, and follows any move or cancellation.',
  create: 'Create my calendar link',
  subscribe: 'Add to my calendar',
  noApp: 'No calendar app took the link, so it was copied. Follow the steps for your calendar.',
  linkTitle: 'Your private link is on',
  linkHint: 'Anyone who has it can see when and where you play, so keep it to yourself.',
  copy: 'Copy link',
  howTo: 'How to add it',
  apps: {
    apple: { name: 'Apple Calendar', steps: 'Tap “Add to my calendar”, then Subscribe.' },
    google: {
      name: 'Google Calendar',
      steps: 'On its website, choose Other calendars, then From URL, and paste the link.',
    },
    outlook: {
      name: 'Outlook',
      steps: 'Choose Add calendar, then Subscribe from web, and paste the link.',
    },
  },
  delay: 'Calendars can take some hours to show a change. Arba tells you at once.',
  revoke: {
    replace: { action: 'Get a new link', title: 'Replace your link?' },
    turnOff: { action: 'Turn off', title: 'Turn off your link?' },
  },
  revokeMessage: 'Calendars that use the current link stop getting your sessions.',
  revoked: 'The old link no longer works',
};

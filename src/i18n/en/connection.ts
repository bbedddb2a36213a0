export const connection = {
  delayed: 'Still updating',
  updatedJustNow: 'Last updated just now',
  updatedAgo: 'Last updated %{duration} ago',
  unsent: {
    title: 'Sign out and lose unsent changes?',
    actions: {
      one: "1 join, drop or check-in hasn't reached the server yet. Stay signed in and it is sent when you're back online.",
      other:
        "%{count} joins, drops or check-ins haven't reached the server yet. Stay signed in and they are sent when you're back online.",
    },
    messages: {
      one: "1 chat message that you wrote hasn't been sent.",
      other: "%{count} chat messages that you wrote haven't been sent.",
    },
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};

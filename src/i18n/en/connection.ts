export const connection = {
  delayed: 'Still updating',
  updatedJustNow: 'Last updated just now',
  updatedAgo: 'Last updated %{duration} ago',
  unsent: {
    title: 'Sign out and lose unsent changes?',
    message: {
      one: "1 join, drop or check-in hasn't reached the server yet. Stay signed in and it is sent when you're back online.",
      other:
        "%{count} joins, drops or check-ins haven't reached the server yet. Stay signed in and they are sent when you're back online.",
    },
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
};

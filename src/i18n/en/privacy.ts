export const privacy = {
  title: 'Privacy',
  topics: {
    stored: {
      title: 'What Arba keeps',
      body: 'Your e-mail address, name, level and picture; your groups, places and arrival times; your charges, messages and settings. If you sign in with another account, Arba also keeps its identifier.',
    },
    visibility: {
      title: 'Who sees it',
      body: "People in your groups and games see your name, picture, level and places, never your e-mail address. Their admins also see your arrival times, reliability and what you owe. A club's staff see your name, arrival and amount due for their own bookings, and that booking's chat.",
    },
    location: {
      title: 'Your location',
      body: 'Check-in and trip mode read your location on your phone, and it never leaves the phone. Arba works without it. The location inside a photo is removed before the photo is stored.',
    },
    sharing: {
      title: 'No ads, no tracking',
      body: "Arba has no ads or analytics, sells nothing about you and never takes or moves money. A report goes to the people who run Arba, with both people's names and e-mail addresses.",
    },
    choices: {
      title: 'Your choices',
      body: 'From your profile you can export your data or delete your account at any time. Deleting removes your name, e-mail address, picture and messages. Past places and charges stay without your name, so that each split still adds up.',
    },
  },
  contactTitle: 'Questions',
  contactBody: 'Write to %{email}.',
};

export const reminders = {
  title: 'Reminders and alarm',
  saved: 'Reminders saved',
  offsets: "When you're in a session",
  hoursBefore: { one: '1 hour before', other: '%{count} hours before' },
  delivery: {
    phone:
      'This phone reminds you, even offline. It learns of a moved or cancelled session when you next open Arba.',
    browser: "A browser can't remind you, so reminders come to your Inbox and by e-mail.",
    offTitle: 'Notifications are off',
    offMessage: "The alarm won't ring, and reminders come to your Inbox and by e-mail instead.",
    allow: 'Allow notifications',
    openSettings: 'Open notification settings',
  },
  alarm: {
    section: 'Early sessions',
    label: 'Alarm',
    hint: 'Rings only when you play within %{hours} hours of the alarm time.',
    time: 'Alarm time (GST)',
    next: 'Next alarm: %{fireAt}',
    noneDue: 'None of your sessions needs this alarm yet.',
    wakeUp: 'Wake up: padel at %{time}',
    browser: "A browser can't ring. The alarm rings only in the Arba app on your phone.",
    ios: 'It rings for 25 seconds, and makes no sound in silent mode. A Focus lets it through only if it allows time-sensitive notifications.',
    android:
      'It rings for 25 seconds at your alarm volume. Silent mode or Do Not Disturb can mute it.',
    exact:
      'Unless "Alarms & reminders" is allowed for Arba, Android may ring it up to an hour late.',
    openExact: 'Open "Alarms & reminders"',
  },
  channels: {
    reminder: 'Session reminders',
    alarm: 'Early alarm',
    notice: 'Places and cancellations',
    trip: 'Trip mode',
  },
};

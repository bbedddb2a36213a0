/** The seeded accounts that the sign-in screen offers in development. */
export const TEST_LOGINS = [
  { email: 'lina@example.com', label: 'Lina, organiser' },
  { email: 'omar@example.com', label: 'Omar, player' },
  { email: 'mei@example.com', label: 'Mei, on standby' },
  { email: 'hessa@example.com', label: 'Hessa, club desk' },
];

export const appearance = {
  title: 'Appearance',
  look: 'Look',
  looks: { night: 'Night', daylight: 'Daylight', dune: 'Dune', glass: 'Glass', dusk: 'Dusk' },
  language: 'Language',
  deviceLanguage: 'Same as device',
  languages: { en: 'English', ar: 'العربية' },
  timeNote: 'Times are always 24-hour Gulf Standard Time.',
};

import { TRANSLATORS } from '@/i18n';
import { buildListedSession, reviewPastedText } from '@test/support/rosterReview';
import { formatCostText, formatListText, formatNeedText } from '../shareText';

const LINKS = { sessionUrl: 'https://arba.example/sessions/1' };
const AWKWARD_NAMES = [
  'Tom & Jerry',
  'Reserves',
  'Court 2',
  'Omar +1',
  'Omar',
  'Omar',
  '~Raj~',
  '*Star*',
  'Lina (K)',
  '🔥',
  '7:30',
  '1. Dan 2. Mei',
  'Sara?',
  'Friday',
  '“Mo” Salah',
  'عمر ولينا',
  'احتياط',
  'عبد الله',
  '$& %{name}',
];

it('writes a numbered list with its empty places and a link', () => {
  const session = buildListedSession(['Omar', { name: 'Sam', sponsorIndex: 0 }, 'Lina']);

  expect(formatListText(TRANSLATORS.en, session, LINKS).split('\n')).toEqual([
    '📅 Thu 4 Mar, 19:00–20:30',
    '📍 Al Quoz Courts · Dawn Patrol',
    '💰 AED 75.00 each when full',
    '',
    '1. Omar',
    '2. Sam (guest of Omar)',
    '3. Lina',
    '4.',
    '',
    '🔗 Open in Arba:',
    'https://arba.example/sessions/1',
  ]);
});

it('counts an offered place as needing a player', () => {
  const session = buildListedSession(['Omar', 'Lina', 'Raj', 'Tom']);
  session.signups[0].status = 'offered';

  expect(formatNeedText(TRANSLATORS.en, session, LINKS)).toContain('We need 1 more!');
});

it('names nobody beside the cost', () => {
  const text = formatCostText(TRANSLATORS.en, buildListedSession(['Omar', 'Lina', 'Raj']), LINKS);

  expect(text).toContain('About AED 100.00 each');
  expect(text).not.toMatch(/Omar|Lina|Raj/);
});

describe.each(['en', 'ar'] as const)('a list shared in %s', (locale) => {
  const links = { ...LINKS, inviteUrl: 'https://arba.example/join/ABCDEFGH23' };
  const guests = [
    { name: 'Sam', sponsorIndex: 0 },
    { name: "Omar's guest", sponsorIndex: 4 },
    { name: 'ضيف عبد الله', sponsorIndex: 17 },
    { name: 'Omar', sponsorIndex: 17 },
  ];

  it.each([1, 3, 7])('pastes back to the same roster with %i courts', (courts) => {
    const session = buildListedSession([...AWKWARD_NAMES, ...guests], {
      courts,
      groupName: 'Reserves: 1. Zed 2. Ann',
    });

    const { planned, changes } = reviewPastedText(
      session,
      formatListText(TRANSLATORS[locale], session, links),
    );

    expect(planned.map(({ id }) => id)).toEqual(session.signups.map(({ userId }) => userId));
    expect(changes).toEqual([]);
  });

  it('pastes back as empty while nobody has joined', () => {
    const session = buildListedSession([]);

    expect(
      reviewPastedText(session, formatListText(TRANSLATORS[locale], session, links)).planned,
    ).toEqual([]);
  });

  it('adds only the name that someone wrote in an empty place', () => {
    const session = buildListedSession(['Omar', 'لينا']);
    const text = formatListText(TRANSLATORS[locale], session, links).replace('3.\n', '3. Raj\n');

    expect(reviewPastedText(session, text).changes).toEqual(['added Raj']);
  });
});

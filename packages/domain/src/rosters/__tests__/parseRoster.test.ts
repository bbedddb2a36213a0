import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import rosterCases from '../../../../../test/fixtures/cases/rosters.json';
import { nameSchema } from '../../api/schemas';
import { LIMITS } from '../../common';
import { normalizeLine } from '../../input/normalize';
import { formatRosterEntry } from '../formatRosterEntry';
import { listRosterPlayers, parseRoster, readRosterLines } from '../parseRoster';

/** For example "Omar+1, Lina | Mei", with standby after the bar. */
function summarizeRoster(text: string) {
  const { playing, standby } = parseRoster(text);
  return [playing, standby]
    .map((players) =>
      players.map(({ name, guests }) => (guests ? `${name}+${guests}` : name)).join(', '),
    )
    .join(' | ')
    .replace(/ \| $/, '');
}

describe.each(rosterCases.cases)('$about', ({ text, playing, standby }) => {
  it('gives the expected roster', () => {
    const roster = parseRoster(text);

    expect([roster.playing, roster.standby]).toEqual([playing, standby]);
  });

  it.each([
    ['CRLF line ends', text.replace(/\r?\n/g, '\r\n')],
    ['CR line ends', text.replace(/\r?\n/g, '\r')],
    ['a byte-order mark', `\ufeff${text}`],
    ['blank lines', `\n${text.replaceAll('\n', '\n \n\n')}\n`],
    ['extra spaces', text.replaceAll(' ', ' \u00a0 ').replaceAll('\n', ' \n\t ')],
    ['decomposed accents', text.normalize('NFD')],
  ])('gives the same result with %s', (_, variant) => {
    expect(parseRoster(variant)).toEqual(parseRoster(text));
  });
});

describe('markers', () => {
  it.each([
    '1️⃣ Omar\n2️⃣Lina',
    '🔟 Omar\n1️⃣1️⃣ Lina',
    '① Omar\n❷ Lina',
    '(1) Omar\n[2] Lina',
    '#1 Omar\n#2 Lina',
    '1 Omar\n2Lina',
    '1\tOmar\n2\tLina',
    '1 - Omar\n2: Lina',
    '1/ Omar\n2.- Lina',
    '*1.* Omar\n*2. Lina*',
    '1. *Omar*\n2. _Lina_',
    'a) Omar\nb. Lina',
    'Player 1: Omar\nPlayer 2: Lina',
    '• Omar\n* Lina',
    '🎾 Omar\n🎾 Lina',
    '> 1. Omar\n> 2. Lina',
    '```\n1. Omar\n2. Lina```',
    '1. Omar 2. Lina',
    'Friday 7-9pm: 1) Omar, 2) Lina, 3)',
    '1️⃣Omar 2️⃣Lina',
    '• Omar • Lina',
    'Omar, Lina',
    '@Omar @Lina',
    '1st Omar\n2nd Lina',
    '🎾Omar🎾Lina',
    'Omar (+ Lina)',
    'Friday - 1. Omar\n2. Lina',
  ])('reads Omar and Lina from %j', (text) => {
    expect(summarizeRoster(text)).toBe('Omar, Lina');
  });
});

describe('headings', () => {
  it.each([
    'Waiting list',
    '*WAITLIST:*',
    '⏳ Stand-by (2)',
    'Subs',
    'Waiting list if someone drops out:',
    '--- Reserve players ---',
    '(reserves)',
    'Court 1 reserves',
    'قائمة الانتظار',
    'الإحتياط:',
  ])('starts standby at %j', (heading) => {
    expect(summarizeRoster(`1. Omar\n${heading}\nMei`)).toBe('Omar | Mei');
  });

  it.each(['Maybe', "Can't make it:", '❌ Dropped out', 'Not playing', 'المعتذرين'])(
    'skips the names under %j',
    (heading) => {
      expect(parseRoster(`1. Omar\n${heading}\n1. Dan`).skipped).toEqual([heading, '1. Dan']);
    },
  );

  it.each([
    ['In: Omar, Lina\nReserves: Mei and Dan\nOut: Raj', 'Omar, Lina | Mei, Dan'],
    ['Court 1: Omar & Lina vs Raj / Tom', 'Omar, Lina, Raj, Tom'],
    ['Dawn Patrol\nCourt 1 - Advanced\nOmar\nCourt 2 (19:30)\nLina', 'Omar, Lina'],
    ['Court 1\n1. Omar\nSubs\n1. Mei\nCourt 2\n1. Lina', 'Omar, Lina | Mei'],
    ['1. Omar\nRules:\n1. Wear white', 'Omar'],
    ['1. Omar\nOut: Dan\n2. Lina', 'Omar, Lina'],
    ['1 Omar\n2 Lina\nReserves\n1 Mei', 'Omar, Lina | Mei'],
    ['Omar\nLina\nReserves\nMei', 'Omar, Lina | Mei'],
    ['- Omar\n- Lina\nCourt 2\n- Raj', 'Omar, Lina, Raj'],
    ['1. Omar\n2. TBC\n3. Lina\n4. (reserve)\n5. Raj', 'Omar, Lina, Raj'],
    ['1. Omar 2. Lina Reserves: 1. Mei 2. Dan', 'Omar, Lina | Mei, Dan'],
  ])('reads %j', (text, expected) => {
    expect(summarizeRoster(text)).toBe(expected);
  });
});

describe('entries', () => {
  it.each([
    ['Omar+2', 'Omar+2'],
    ['Omar (+1)', 'Omar+1'],
    ['Omar plus one', 'Omar+1'],
    ['Omar x2', 'Omar+1'],
    ['Omar (x3)', 'Omar+2'],
    ['Omar + guest', 'Omar+1'],
    ['Omar and 2 friends', 'Omar+2'],
    ['عمر +١', 'عمر+1'],
    ['عمر ١+', 'عمر+1'],
    ['عمر مع ضيف', 'عمر+1'],
    ['Khalid (guest)', 'Khalid'],
    ['Omar +1 & Lina', 'Omar+1, Lina'],
    ['Omar + Lina', 'Omar, Lina'],
    ['عمر و لينا', 'عمر, لينا'],
    ['عمر ولينا', 'عمر, لينا'],
    ['عمر وليد', 'عمر وليد'],
    ['Omar - paid', 'Omar'],
    ['Omar - bringing balls and water', 'Omar'],
    ['Omar paid 75 AED', 'Omar'],
    ['Omar 10 min late', 'Omar'],
    ['Omar 7:30pm', 'Omar'],
    ['Omar, will be late', 'Omar'],
    ['Omar (balls, water & grips)', 'Omar'],
    ['Omar (maybe 5 min late)', 'Omar'],
    ['Omar (sub for Raj)', 'Omar'],
    ['Omar 🇦🇪👍🏽', 'Omar'],
    ['Omar +971 50 123 4567', 'Omar'],
    ['Omar https://example.com/a,b', 'Omar'],
    ['~Raj~ Omar', 'Omar'],
    ['Raj ❌ Omar', 'Omar'],
    ['Raj -> Omar', 'Omar'],
    ['Omar (reserve)', ' | Omar'],
    ['Tom Padel', 'Tom Padel'],
    ['Will', 'Will'],
    ['Max 2', 'Max 2'],
    ['J.P. Dubois', 'J.P. Dubois'],
    ['李伟', '李伟'],
  ])('reads %j', (entry, expected) => {
    expect(summarizeRoster(`1. ${entry}`)).toBe(expected);
  });

  it.each([
    '1. Raj ❌',
    '1. ❌ Raj',
    '1. Raj (out)',
    "1. Raj - can't make it",
    '1. Raj, maybe',
    '1. Raj?',
    '~1. Raj~',
    '1. راج اعتذر',
    '1. @971501234567',
    '1. @+971 50 123 4567',
    '1. ______',
    '1. free spot',
    '- Bring balls',
  ])('skips %j', (line) => {
    expect(parseRoster(line)).toEqual({ playing: [], standby: [], skipped: [line] });
  });

  it.each(['Omar +1', "Omar's friend", 'Omar’s +1', 'Guest of Omar', 'Omar (guest)'])(
    "counts %j below Omar as Omar's guest",
    (entry) => {
      expect(summarizeRoster(`1. Omar\n2. ${entry}`)).toBe('Omar+1');
    },
  );

  it.each(['(guest of Omar)', "(Omar's guest)", '(Omar +1)', '- friend of Omar'])(
    'reads the sponsor from the note %j',
    (note) => {
      expect(listRosterPlayers(readRosterLines(`1. Khalid ${note}`))).toEqual([
        { name: 'Khalid', guests: 0, section: 'playing', sponsorName: 'Omar' },
      ]);
    },
  );

  it('reports a note that could be another player', () => {
    expect(parseRoster('1. Omar - Lina').skipped).toEqual(['Lina']);
  });

  it('reports the crossed-out part of a line that also has a player', () => {
    expect(parseRoster('1. ~Raj~ Omar').skipped).toEqual(['~Raj~']);
  });
});

describe('text around the list', () => {
  const lines = [
    'Friday padel',
    '*Dawn Patrol*',
    '8 Jan',
    '08/01/2027',
    '7.30-9pm',
    '7 - 9 pm',
    '19:30 Al Quoz',
    '📍 Al Quoz',
    'Where: Al Quoz',
    '2 courts booked',
    'AED 75',
    'Padel Tuesday @ Al Quoz',
    'https://maps.example.com/?q=1,2',
    'See you there!',
    'السلام عليكم',
  ];

  it.each(lines)('skips %j above a numbered list', (line) => {
    expect(parseRoster(`${line}\n1. Omar\n2. Lina`).skipped).toEqual([line]);
  });

  it.each(lines)('skips %j above bare names', (line) => {
    expect(parseRoster(`${line}\nOmar\nLina`).skipped).toEqual([line]);
  });

  it.each([
    '[08/01/2027, 19:30:12] Lina K: ',
    '[7:30 PM, 1/8/2027] +971 50 123 4567: ',
    '08/01/2027, 7:30 pm - Lina K: ',
  ])('reads a list after the sender prefix %j', (prefix) => {
    expect(summarizeRoster(`${prefix}1. Omar\n2. Lina`)).toBe('Omar, Lina');
  });

  it('reads only the newest copy of a list that was sent several times', () => {
    const text = '[8/1/27, 19:30] Lina: 1. Omar\n2. Lina\n[8/1/27, 19:35] Raj: 1. Omar\n2. Raj';

    expect(summarizeRoster(text)).toBe('Omar, Raj');
  });
});

describe('any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'\n\n\n   ~*_()[]+&,:-@“”', '1. ', '2) ', '٣- ', '1️⃣', 'x2', '+1', ' و'),
    fc.constantFrom(
      'Omar',
      'لينا',
      'Out',
      'Reserves',
      'Court 1',
      'guest of ',
      'paid',
      '7:30',
      '❌',
    ),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const createText = (maxLength: number) =>
    fc.array(fragment, { maxLength, size: 'max' }).map((fragments) => fragments.join(''));

  it('accounts for every non-empty line as players or as skipped', () => {
    fc.assert(
      fc.property(createText(300), (text) => {
        const nonEmptyLines = text
          .split(/[\n\u2028\u2029]/)
          .map(normalizeLine)
          .filter(Boolean);
        const playerLines = readRosterLines(text).filter((line) => line.players.length > 0);
        const accounted = [...playerLines.map((line) => line.text), ...parseRoster(text).skipped];

        expect(accounted).toEqual(expect.arrayContaining(nonEmptyLines));
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('returns only valid names for a pattern repeated up to the limit', () => {
    fc.assert(
      fc.property(createText(4).filter(Boolean), (pattern) => {
        const { playing, standby } = parseRoster(''.padEnd(LIMITS.rosterLength, pattern));
        const names = new Set([...playing, ...standby].map(({ name }) => name));

        expect([...names].filter((name) => !nameSchema.safeParse(name).success)).toEqual([]);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  it('refuses longer text and names the limit', () => {
    expect(() => parseRoster('a'.repeat(LIMITS.rosterLength + 1))).toThrow(/limited to 20,000/);
  });

  it('reads back any name and sponsor that formatRosterEntry wrote', () => {
    const name = createText(5)
      .map(normalizeLine)
      .filter((text) => nameSchema.safeParse(text).success);
    fc.assert(
      fc.property(name, fc.option(name, { nil: undefined }), (guestName, sponsorName) => {
        const line = formatRosterEntry({ name: guestName, sponsorName }, (names) =>
          names.sponsorName
            ? `2. ${names.name} (guest of ${names.sponsorName})`
            : `2. ${names.name}`,
        );

        expect(listRosterPlayers(readRosterLines(`1. Omar\n${line}\n3. Raj`)).slice(1)).toEqual([
          { name: guestName, sponsorName, guests: 0, section: 'playing' },
          { name: 'Raj', guests: 0, section: 'playing' },
        ]);
      }),
      { seed: 7, numRuns: 1000 },
    );
  });
});

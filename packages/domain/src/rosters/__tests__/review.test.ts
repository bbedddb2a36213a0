import { describe, expect, it } from 'vitest';
import { buildListedSession, reviewPastedText } from '../../../../../test/support/rosterReview';
import { RULES_TEMPLATES } from '../../rules/templates';
import { getNameFit } from '../nameMatching';

describe('getNameFit', () => {
  it.each([
    ['JOSE', 'José', 'exact'],
    ['anne marie', 'Anne-Marie', 'exact'],
    ['Sean O’Neil', "Sean O'Neil", 'exact'],
    ['احمد', 'أَحْمَد', 'exact'],
    ['فاطمه', 'فاطمة', 'exact'],
    ['مصطفي', 'مصطفى', 'exact'],
    ['عبدالله', 'عبد الله', 'exact'],
    ['Lina', 'Lina Khoury', 'close'],
    ['Lina K.', 'Lina Khoury', 'close'],
    ['Lina Khoury', 'Lina K', 'close'],
    ['Omar M', 'Omar Al Mansoori', 'close'],
    ['عبد الله', 'عبدالله الكعبي', 'close'],
    ['Raj', 'Rajesh Kumar', 'partial'],
    ['Khoury', 'Lina Khoury', 'partial'],
    ['L. Khoury', 'Lina Khoury', 'partial'],
    ['Omar B', 'Omar', 'partial'],
    ['Omar B', 'Omar Haddad', null],
    ['عبد الله', 'عبد الرحمن', null],
  ])('rates %s for %s as %s', (writtenName, knownName, expected) => {
    expect(getNameFit(writtenName, knownName)).toBe(expected);
  });
});

describe('matching', () => {
  const matchNames = (text: string, memberNames: string[], listedNames: string[] = []) =>
    reviewPastedText(buildListedSession(listedNames), text, { memberNames }).matches;

  it('takes the only member who fits, and makes anyone else new', () => {
    expect(matchNames('Lina\nKhalid', ['Lina Khoury'])).toEqual(['Lina Khoury', 'new']);
  });

  it('asks when two members fit', () => {
    expect(matchNames('Omar', ['Omar Bakr', 'Omar Haddad'])).toEqual(['undecided']);
  });

  it('takes the member who is left once another line has named their namesake', () => {
    expect(matchNames('Omar\nOmar B', ['Omar Bakr', 'Omar Haddad'])).toEqual([
      'Omar Haddad',
      'Omar Bakr',
    ]);
  });

  it('does not ask again about the one who is already on the list', () => {
    expect(matchNames('Omar', ['Omar Bakr'], ['Omar Haddad'])).toEqual(['Omar Haddad']);
  });

  it('asks before an exact name displaces a listed player who also fits', () => {
    expect(matchNames('Omar', ['Omar'], ['Omar Haddad'])).toEqual(['undecided']);
  });

  it('asks about a partial fit', () => {
    expect(matchNames('Sam', ['Samira'])).toEqual(['undecided']);
  });

  it('asks about a name that is written twice', () => {
    expect(matchNames('1. Omar\n2. Omar', [])).toEqual(['new', 'undecided']);
  });

  it("does not take a member for someone's guest", () => {
    expect(matchNames('1. Omar\n2. Sara (guest of Omar)', ['Omar', 'Sara'])).toEqual([
      'Omar',
      'new',
    ]);
  });
});

describe('a newer list', () => {
  const session = buildListedSession(['Omar', 'Lina', 'Raj', 'Tom', 'Mei', 'Dan']);

  it.each([
    ['Tom, Raj, Lina, Omar\nReserves: Mei, Dan', []],
    ['Omar, Lina, Raj, Tom, Mei, Dan', []],
    ['Omar, Lina, Raj, Sara\nReserves: Mei, Dan', ['removed Tom', 'added Sara']],
    ['Omar, Lina, Raj\nReserves: Mei, Dan', ['removed Tom', 'promoted Mei']],
    ['Omar, Lina, Raj, Dan\nReserves: Mei, Tom', ['promoted Dan', 'demoted Tom']],
    ['Omar, Lina, Raj, Tom\nReserves: Dan, Mei', ['reordered Dan', 'reordered Mei']],
    ['Omar +1, Lina, Raj, Tom\nReserves: Mei, Dan', ["added Omar's guest", 'demoted Tom']],
  ])('shows only what %j changes', (text, expected) => {
    expect(reviewPastedText(session, text).changes).toEqual(expected);
  });

  it('leaves a kept player their place', () => {
    const { changes } = reviewPastedText(session, 'Lina, Raj, Tom, Mei, Dan', {
      keptIds: [session.signups[0].userId],
    });

    expect(changes).toEqual([]);
  });
});

describe('guests', () => {
  const session = buildListedSession(['Omar', { name: 'Sam', sponsorIndex: 0 }]);

  it('takes "+1" for the guest whom the player already has', () => {
    expect(reviewPastedText(session, 'Omar +1').changes).toEqual([]);
  });

  it('removes the guest when the "+1" is gone', () => {
    expect(reviewPastedText(session, 'Omar').changes).toEqual(['removed Sam']);
  });

  it('bills a named guest to a sponsor who is written in short', () => {
    const { planned } = reviewPastedText(
      buildListedSession([]),
      "1. Lina K\n2. Sam (Lina's guest)",
    );

    expect(planned[1].sponsorId).toBe(planned[0].id);
  });

  it('adds no guest where the rules allow none', () => {
    const strictSession = buildListedSession(['Omar'], {
      rules: { ...RULES_TEMPLATES.standard, allowGuests: false },
    });

    expect(reviewPastedText(strictSession, 'Omar +1').changes).toEqual([]);
  });
});

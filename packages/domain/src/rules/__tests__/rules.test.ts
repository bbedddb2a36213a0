import { describe, expect, it } from 'vitest';
import {
  MAX_PER_COURT,
  MIN_PER_COURT,
  RULES_TEMPLATES,
  RULES_TEMPLATE_NAMES,
  areRulesEqual,
  createRange,
  createRulesExample,
  describeIssue,
  getRulesChanges,
  rulesFormSchema,
  toRulesFormValues,
} from '../..';

const { relaxed, standard, strict } = RULES_TEMPLATES;

describe('rulesFormSchema', () => {
  const parseForm = (changes: object) =>
    rulesFormSchema.safeParse({ ...toRulesFormValues(standard), ...changes });
  const createTiers = (minutes: number[]) =>
    minutes.map((afterMin) => ({ afterMin: String(afterMin), feeFils: '5' }));

  it.each(RULES_TEMPLATE_NAMES)('returns the %s template from its form values', (name) => {
    const rules = RULES_TEMPLATES[name];
    expect(rulesFormSchema.parse(toRulesFormValues(rules))).toEqual(rules);
  });

  it('reads Arabic-Indic digits with spaces around them', () => {
    expect(parseForm({ cutoffHours: ' ١٢ ' }).data?.cutoffHours).toBe(12);
  });

  it.each([
    [{ cutoffHours: '' }, { code: 'required' }],
    [{ cutoffHours: '1.5' }, { code: 'whole_number_invalid' }],
    [{ cutoffHours: '337' }, { code: 'too_large', params: { limit: 336 } }],
    [{ lateTiers: createTiers([0]) }, { code: 'too_small', params: { limit: 1 } }],
    [{ lateTiers: createTiers([10, 10]) }, { code: 'late_tier_duplicate' }],
    [{ lateTiers: createTiers(createRange(1, 11)) }, { code: 'too_many', params: { limit: 10 } }],
  ])('refuses invalid input %#', (changes, expected) => {
    expect(parseForm(changes).error?.issues.map(describeIssue)).toEqual([expected]);
  });
});

describe('areRulesEqual', () => {
  it('ignores the order of late tiers', () => {
    const lateTiers = [...standard.lateTiers].reverse();
    expect(areRulesEqual(standard, { ...standard, lateTiers })).toBe(true);
  });

  it('detects a single changed rule', () => {
    expect(areRulesEqual(standard, { ...standard, allowGuests: false })).toBe(false);
  });
});

describe('createRulesExample', () => {
  it.each(createRange(MIN_PER_COURT, MAX_PER_COURT))('fills a court of %i', (maxPerCourt) => {
    expect(createRulesExample({ ...strict, maxPerCourt }).players).toHaveLength(maxPerCourt);
  });

  it('shows a player on time, the lowest tiers and a no-show', () => {
    const { players } = createRulesExample(strict);
    expect(players.map((player) => player.minutesLate)).toEqual([0, 5, 15, null]);
  });
});

describe('getRulesChanges', () => {
  const session = {
    start: '2027-03-10T15:00:00.000Z',
    cutoff: '2027-03-09T15:00:00.000Z',
    rules: standard,
  };
  const now = '2027-03-09T08:00:00.000Z';

  it('moves a default cut-off to the new cutoffHours', () => {
    expect(getRulesChanges(session, relaxed, now).cutoff).toBe('2027-03-10T11:00:00.000Z');
  });

  it('keeps a cut-off that an admin chose', () => {
    const cutoff = '2027-03-10T06:00:00.000Z';
    expect(getRulesChanges({ ...session, cutoff }, relaxed, now).cutoff).toBe(cutoff);
  });

  it('keeps the cut-off when the new one has passed', () => {
    expect(getRulesChanges(session, strict, now).cutoff).toBe(session.cutoff);
  });
});

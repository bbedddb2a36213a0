import { describe, expect, it } from 'vitest';
import {
  addMinutesTo,
  applyBookingChange,
  createBookingState,
  fillBookingText,
} from '@arba/domain';

const NOW = '2027-03-01T08:00:00.000Z';
const START = '2027-03-04T15:00:00.000Z';
const LATER = '2027-03-04T17:00:00.000Z';

function createSlot(start, priceFils = 30_000) {
  return { start, priceFils, availability: 'free', freeCourts: [2], courtNumbers: [2] };
}

const applyChange = (booking, change, now = NOW) => applyBookingChange(booking, change, now);
const pending = createBookingState({ start: START, durationMin: 90, courts: 1 });
const suggested = applyChange(pending, { kind: 'suggested', slot: createSlot(LATER) }).value;
const confirmed = applyChange(pending, { kind: 'confirmed', slot: createSlot(START) }).value;
const declined = applyChange(pending, { kind: 'declined', reason: '' }).value;

describe('applyBookingChange', () => {
  it.each([
    ['accepted', pending],
    ['moved', pending],
    ['cancelled', suggested],
    ['confirmed', confirmed],
    ['declined', confirmed],
    ['confirmed', declined],
    ['withdrawn', declined],
  ])('refuses %s from the wrong state (%#)', (kind, booking) => {
    const decision = applyChange(booking, { kind, slot: createSlot(LATER), reason: '' });

    expect(decision.error.code).toBe('request_state_changed');
  });

  it('holds a suggestion for 24 hours', () => {
    expect(suggested.holdExpiresAt).toBe(addMinutesTo(NOW, 24 * 60));
  });

  it('holds a suggestion no longer than until its start', () => {
    const decision = applyChange(pending, { kind: 'suggested', slot: createSlot(LATER) }, START);

    expect(decision.value.holdExpiresAt).toBe(LATER);
  });

  it('refuses to accept from the instant the hold expires', () => {
    const decision = applyChange(suggested, { kind: 'accepted' }, suggested.holdExpiresAt);

    expect(decision.error.code).toBe('hold_expired');
  });

  it('keeps the price through a move', () => {
    const decision = applyChange(confirmed, { kind: 'moved', slot: createSlot(LATER, 1) });

    expect(decision.value).toMatchObject({ state: 'moved', start: LATER, priceFils: 30_000 });
  });

  it('refuses a move into the past', () => {
    const decision = applyChange(confirmed, { kind: 'moved', slot: createSlot(NOW) });

    expect(decision.error.code).toBe('slot_in_past');
  });

  it('allows a change of courts after the start', () => {
    const slot = { ...createSlot(START), courtNumbers: [3] };

    const decision = applyChange(confirmed, { kind: 'moved', slot }, addMinutesTo(START, 10));

    expect(decision.value.courtNumbers).toEqual([3]);
  });

  it('refuses a move that changes nothing', () => {
    const decision = applyChange(confirmed, { kind: 'moved', slot: createSlot(START) });

    expect(decision.error.code).toBe('slot_unchanged');
  });
});

describe('fillBookingText', () => {
  const values = { club: '{name} $&', name: 'Lina' };

  it('reads a placeholder as a phone keyboard capitalises and spaces it', () => {
    expect(fillBookingText('{ Name }', values)).toBe('Lina');
  });

  it('leaves an unknown placeholder as typed', () => {
    expect(fillBookingText('{constructor}', values)).toBe('{constructor}');
  });

  it('inserts a value as plain text', () => {
    expect(fillBookingText('{club}', values)).toBe('{name} $&');
  });
});

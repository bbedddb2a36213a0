export const grid = {
  kinds: { booking: 'Booked', hold: 'Held', request: 'Requested', block: 'Blocked' },
  unplaced: {
    one: "1 request doesn't fit this day",
    other: "%{count} requests don't fit this day",
  },
};

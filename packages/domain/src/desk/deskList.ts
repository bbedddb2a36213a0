import { isBefore, sumBy, toGstDate, type GstDate, type Instant } from '../common';
import { foldText } from '../input/foldText';
import { normalizeLine } from '../input/normalize';
import { getFinishDeadline } from '../sessions/timing';
import type { DeskBooking, DeskDay } from './schemas';

export function summarizeDeskDay(bookings: DeskBooking[], date: GstDate): DeskDay {
  const players = bookings
    .filter((booking) => toGstDate(booking.start) === date)
    .flatMap((booking) => booking.players);
  return {
    bookings,
    collectedFils: sumBy(players, (player) => player.receiptFils ?? 0),
    dueFils: sumBy(players, (player) => player.dueFils),
  };
}

function toSearchKey(text: string): string {
  return foldText(normalizeLine(text));
}

/** Keeps the players whose name, or whose group's name, contains `search`. */
export function searchDeskBookings(bookings: DeskBooking[], search: string): DeskBooking[] {
  const searchKey = toSearchKey(search);
  const isMatch = (name: string): boolean => toSearchKey(name).includes(searchKey);
  return bookings.flatMap((booking) => {
    if (isMatch(booking.partyName)) return [booking];
    const players = booking.players.filter((player) => isMatch(player.displayName));
    return players.length > 0 ? [{ ...booking, players }] : [];
  });
}

/** Moves the bookings whose check-in has closed to the end, and otherwise keeps the order. */
export function sortDeskBookings(bookings: DeskBooking[], now: Instant): DeskBooking[] {
  const isCurrent = (booking: DeskBooking): boolean => isBefore(now, getFinishDeadline(booking));
  return [...bookings.filter(isCurrent), ...bookings.filter((booking) => !isCurrent(booking))];
}

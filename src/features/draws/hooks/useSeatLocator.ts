import { useRef } from 'react';
import type { View } from 'react-native';

/** Measured from the board's top left corner. */
export interface BoardPoint {
  x: number;
  y: number;
}

export interface SeatLocator {
  registerBoard: (view: View | null) => void;
  registerSeat: (userId: string, view: View | null) => void;
  findPlayerAt: (point: BoardPoint) => string | undefined;
}

/** Hit-tests seats against their current layout, which text size and the screen's width change. */
export function useSeatLocator(): SeatLocator {
  const board = useRef<View>(null);
  const seats = useRef(new Map<string, View>());
  return {
    registerBoard(view) {
      board.current = view;
    },
    registerSeat(userId, view) {
      if (view) seats.current.set(userId, view);
      else seats.current.delete(userId);
    },
    findPlayerAt(point) {
      const origin = board.current?.getBoundingClientRect();
      if (!origin) return undefined;
      const x = origin.left + point.x;
      const y = origin.top + point.y;
      for (const [userId, seat] of seats.current) {
        const { left, right, top, bottom } = seat.getBoundingClientRect();
        if (x >= left && x <= right && y >= top && y <= bottom) return userId;
      }
      return undefined;
    },
  };
}

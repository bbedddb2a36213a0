import type { DrawSwap } from '@arba/domain';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { BoardPoint, SeatLocator } from './useSeatLocator';

/**
 * On a phone a drag starts after a hold, so that a swipe still scrolls. In a browser a mouse drags
 * at once, and `touch-action` leaves vertical swipes to scrolling.
 */
const HOLD_DURATION_MS = Platform.OS === 'web' ? 0 : 250;

interface SeatDrag {
  /** Attach it to the board. */
  gesture: PanGesture;
  pointer: SharedValue<BoardPoint>;
  draggedId: string | undefined;
  /** The player under the pointer during a drag. */
  targetId: string | undefined;
}

export function useSeatDrag(
  findPlayerAt: SeatLocator['findPlayerAt'],
  onDrop: (swap: DrawSwap) => void,
): SeatDrag {
  const origin = useSharedValue<BoardPoint>({ x: 0, y: 0 });
  const pointer = useSharedValue<BoardPoint>({ x: 0, y: 0 });
  const [draggedId, setDraggedId] = useState<string>();
  const [targetId, setTargetId] = useState<string>();

  function trackDrag(from: BoardPoint, to: BoardPoint): void {
    const sourceId = findPlayerAt(from);
    setDraggedId(sourceId);
    setTargetId(sourceId && findPlayerAt(to));
  }

  function endDrag(from: BoardPoint, to: BoardPoint, isReleased: boolean): void {
    const firstId = findPlayerAt(from);
    const secondId = findPlayerAt(to);
    if (isReleased && firstId && secondId && firstId !== secondId) onDrop([firstId, secondId]);
    setTargetId(undefined);
    // A browser follows the release with a click on the dragged seat, which must not count as a tap.
    setTimeout(() => setDraggedId(undefined));
  }

  const gesture = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onBegin(({ x, y }) => origin.set({ x, y }))
    .onStart(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(trackDrag, origin.get(), { x, y });
    })
    .onUpdate(({ x, y }) => {
      pointer.set({ x, y });
      scheduleOnRN(trackDrag, origin.get(), { x, y });
    })
    .onEnd(({ x, y }, isReleased) => scheduleOnRN(endDrag, origin.get(), { x, y }, isReleased));

  return { gesture, pointer, draggedId, targetId };
}

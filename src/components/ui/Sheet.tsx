import { useIsFocused } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/store/useStores';
import { OverlayHost } from './OverlayHost';
import type { SheetProps } from './SheetContainer';
import { SheetFrame } from './SheetFrame';

/** A bottom sheet, open while it is mounted. Toasts and confirmations appear above it. */
export function Sheet(props: SheetProps): ReactNode {
  const hostId = useId();
  const isCovered = useStore(
    useStores().overlays,
    ({ hostIds, confirmation }) => confirmation !== null || hostIds.slice(0, -1).includes(hostId),
  );
  // A link or a tapped notification can open another screen, which a modal would stay above.
  if (!useIsFocused()) return null;
  return <SheetFrame {...props} isCovered={isCovered} overlay={<OverlayHost hostId={hostId} />} />;
}

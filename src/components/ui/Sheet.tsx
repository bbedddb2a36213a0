import { useId, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/store/useStores';
import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet, open while it is mounted. Toasts and confirmations appear above it. */
export function Sheet(props: SheetProps): ReactNode {
  const hostId = useId();
  const isCovered = useStore(
    useStores().overlays,
    ({ hostIds, confirmation }) => confirmation !== null || hostIds.slice(0, -1).includes(hostId),
  );
  return <SheetFrame {...props} isCovered={isCovered} overlay={<OverlayHost hostId={hostId} />} />;
}

import type { ReactNode } from 'react';
import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet, open while it is mounted. Toasts and confirmations appear above it. */
export function Sheet(props: SheetProps): ReactNode {
  return <SheetFrame {...props} overlay={<OverlayHost />} />;
}

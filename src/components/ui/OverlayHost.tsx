import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useTranslation } from '@/i18n';
import type { OverlaysState } from '@/store/state';
import { useStores } from '@/store/useStores';
import { SPACING } from '@/theme';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { PortalHost } from './Portal';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { ToastView } from './ToastView';

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  resolve,
}: NonNullable<OverlaysState['confirmation']>): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetFrame title={title} onClose={() => resolve(false)}>
      <Text color="quiet">{message}</Text>
      <Column>
        <Button
          variant={isDestructive ? 'danger' : 'solid'}
          label={confirmLabel}
          onPress={() => resolve(true)}
        />
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => resolve(false)}
        />
      </Column>
    </SheetFrame>
  );
}

/**
 * Shows the current toast and confirmation. A native modal covers everything outside it, so the
 * root and each open sheet mount a host, and only the topmost one renders.
 */
export function OverlayHost({ hostId = 'root' }: { hostId?: string }): ReactNode {
  const insets = useSafeAreaInsets();
  const { overlays } = useStores();
  const { toast, confirmation, hostIds } = useStore(overlays);

  useEffect(() => {
    overlays.setState((state) => ({ hostIds: [...state.hostIds, hostId] }));
    return () =>
      overlays.setState((state) => ({ hostIds: state.hostIds.filter((id) => id !== hostId) }));
  }, [overlays, hostId]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      <Row
        role="status"
        justify="center"
        style={[styles.toastLayer, { top: insets.top + SPACING.sm }]}
      >
        {toast && <ToastView toast={toast} />}
      </Row>
      <PortalHost>{confirmation && <ConfirmationSheet {...confirmation} />}</PortalHost>
    </>
  );
}

const styles = StyleSheet.create({
  toastLayer: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    pointerEvents: 'box-none',
  },
});

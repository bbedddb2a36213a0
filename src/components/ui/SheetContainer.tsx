import { use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { DirectionRoot } from './DirectionRoot';
import { Portal, PortalContext, PortalHost } from './Portal';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export interface SheetContainerProps extends SheetProps {
  /** Whether another sheet is open above this one. */
  isCovered?: boolean;
}

function ModalContainer({ title, onClose, isCovered, children }: SheetContainerProps): ReactNode {
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // A phone hides a covered modal from screen readers by itself; a browser does not.
      aria-hidden={isCovered && Platform.OS === 'web'}
      animationType={animationType}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <DirectionRoot>{children}</DirectionRoot>
    </Modal>
  );
}

/** A modal or, under a `PortalHost` such as another sheet's, a plain view that covers the host. */
function LayeredContainer({ children, ...modal }: SheetContainerProps): ReactNode {
  const hasHost = use(PortalContext) !== null;
  // Otherwise a covered field would keep the focus.
  useEffect(() => Keyboard.dismiss(), []);

  const layer = (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={modal.onClose}
      style={StyleSheet.absoluteFill}
    >
      <PortalHost>{children}</PortalHost>
    </View>
  );
  return hasHost ? <Portal>{layer}</Portal> : <ModalContainer {...modal}>{layer}</ModalContainer>;
}

/**
 * iOS gets at most one native modal. When two nested ones close together, UIKit dismisses only the
 * inner one, and the outer one stays on screen and blocks every touch.
 */
export const SheetContainer = Platform.OS === 'ios' ? LayeredContainer : ModalContainer;

import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from '@/i18n';

/** Sets the layout direction without a restart. Each `Modal` is a new root and needs its own. */
export function DirectionRoot({ children }: { children: ReactNode }): ReactNode {
  const direction = useTranslation().isRtl ? 'rtl' : 'ltr';
  const props =
    Platform.OS === 'web'
      ? { dir: direction, style: styles.root }
      : { style: [styles.root, { direction } as const] };
  return <View {...props}>{children}</View>;
}

const styles = StyleSheet.create({ root: { flex: 1 } });

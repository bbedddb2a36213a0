import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, createStyles } from '@/theme';

const NARROW_WIDTH = 360;

/** The second pane of a wide workspace screen, at the end of a row. */
export function SidePane({
  isNarrow,
  children,
}: {
  isNarrow?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return <View style={[styles.pane, isNarrow ? styles.narrow : styles.wide]}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  pane: {
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.card,
    borderTopWidth: 1,
    borderStartWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  narrow: { width: NARROW_WIDTH },
  wide: { flex: 1.2 },
}));

import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';
import { StoresContext } from '@/store/useStores';
import { COLUMN_WIDTH, SPACING, createStyles, usePalette } from '@/theme';
import { KeyboardStickyView } from './keyboard';
import { OfflineStrip } from './OfflineStrip';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const EDGES_ABOVE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

/** True under a bottom tab bar, which already keeps clear of the home indicator. */
export const BottomBarContext = createContext(false);

export interface ScreenFrameProps extends Omit<ScreenHeaderProps, 'title'> {
  /** Without a title there is no header. */
  title?: string;
  /** The main action, fixed within reach of the thumb and above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Uses the whole width instead of the centred column. */
  isWide?: boolean;
  children?: ReactNode;
}

/** Everything around a screen's content. Use `Screen` or `ListScreen` unless content scrolls itself. */
export function ScreenFrame({
  title,
  footer,
  floatingButton,
  isWide,
  children,
  ...header
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { glow, page } = usePalette();
  const insets = useSafeAreaInsets();
  const hasBottomBar = use(BottomBarContext);
  // A browser shows a few screens before it has loaded the app, and with it the stores.
  const hasStores = use(StoresContext) !== null;
  const column = !isWide && styles.column;
  return (
    <SafeAreaView
      role="main"
      edges={hasBottomBar ? EDGES_ABOVE_TAB_BAR : undefined}
      style={styles.page}
    >
      <LinearGradient colors={[glow, page]} style={styles.gradient} />
      {hasStores && <OfflineStrip />}
      {title !== undefined && (
        <View style={[styles.header, column]}>
          <ScreenHeader title={title} {...header} />
        </View>
      )}
      <View style={styles.body}>
        {children}
        {floatingButton ? (
          <View style={[styles.floatingLayer, column]}>{floatingButton}</View>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.footerBar}>
          <View style={[styles.footer, column]}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </SafeAreaView>
  );
}

const useStyles = createStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  gradient: { position: 'absolute', top: 0, start: 0, end: 0, height: 260 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 68,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  body: { flex: 1 },
  floatingLayer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'flex-end',
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
  footerBar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.page },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: 12 },
}));

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Icon, Row, Text, Touchable, type IconName } from '@/components/ui';
import { formatBadgeCount } from '@/i18n';
import { COLUMN_WIDTH, MAX_BAR_FONT_SCALE, RADIUS, SPACING, createStyles } from '@/theme';

const TEXT_PROPS = { variant: 'micro', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export interface TabItem {
  routeName: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

type TabBarProps = BottomTabBarProps & { items: TabItem[] };

function TabButtons({
  items,
  state,
  navigation,
  grow,
}: TabBarProps & { grow?: boolean }): ReactNode {
  const styles = useStyles();

  function pressTab(routeName: string): void {
    // The selected tab's list scrolls to its top on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return items.map(({ routeName, label, icon, badgeCount = 0 }) => {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'accent' : 'quiet';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => pressTab(routeName)}
        style={[styles.tab, grow && styles.grow]}
      >
        <View style={[styles.iconFrame, isSelected && styles.selectedIconFrame]}>
          <Icon name={icon} color={color} />
        </View>
        <Text {...TEXT_PROPS} color={color} numberOfLines={1}>
          {label}
        </Text>
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text {...TEXT_PROPS} color="onAccent" align="center">
              {formatBadgeCount(badgeCount)}
            </Text>
          </View>
        )}
      </Touchable>
    );
  });
}

export function TabBar(props: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: props.insets.bottom }]}>
      <Row role="tablist" gap="none" style={styles.tabs}>
        <TabButtons {...props} grow />
      </Row>
    </View>
  );
}

/** The same tabs, down the side of a tablet. */
export function TabRail(props: TabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.rail, { paddingTop: props.insets.top + SPACING.md }]}>
      <Column role="tablist" gap="md">
        <TabButtons {...props} />
      </Column>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  tabs: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  rail: {
    width: 84,
    borderEndWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  grow: { flex: 1 },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  iconFrame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  selectedIconFrame: { backgroundColor: palette.tones.accent.fill },
  badge: {
    position: 'absolute',
    top: 2,
    start: '54%',
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
  },
}));
